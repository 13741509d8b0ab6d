import {
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { ServerConfig } from './config/config.ts';
import { Database } from './database/database.ts';
import { FileStorage } from './storage/file-storage.ts';

/** Provides `ServerConfig`, `Database` and `FileStorage` to every module. */
@Module({})
export class InfrastructureModule implements OnModuleInit, OnApplicationShutdown {
  static forRoot(config: ServerConfig): DynamicModule {
    return {
      module: InfrastructureModule,
      global: true,
      providers: [
        { provide: ServerConfig, useValue: config },
        { provide: Database, useFactory: () => new Database(config.databaseUrl) },
        { provide: FileStorage, useFactory: () => new FileStorage(config.storageDirectory) },
      ],
      exports: [ServerConfig, Database, FileStorage],
    };
  }

  constructor(
    private readonly database: Database,
    private readonly storage: FileStorage,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.storage.initialiseDirectory();
    await this.database.applyMigrations();
  }

  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }
}
