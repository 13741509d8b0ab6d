import { Module } from '@nestjs/common';
import { EntriesController } from './entries.controller.ts';
import { EntriesService } from './entries.service.ts';
import { IngestController } from './ingest.controller.ts';
import { IngestService } from './ingest.service.ts';
import { RevisionStore } from './revision-store.ts';

@Module({
  controllers: [EntriesController, IngestController],
  providers: [EntriesService, IngestService, RevisionStore],
  exports: [EntriesService],
})
export class EntriesModule {}
