import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { AllowPublic } from '../auth/auth.decorators.ts';
import { Database } from '../database/database.ts';
import { DescribeRoute } from '../http/openapi.ts';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get('health')
  @AllowPublic()
  @DescribeRoute('Check that the database answers', healthSchema)
  async checkHealth(): Promise<z.output<typeof healthSchema>> {
    await this.database.orm.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
