import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Access } from '../auth/access.decorator.js';
import { Database } from '../database/database.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Access('public')
  @ApiOkResponse({ standardSchema: healthSchema })
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.orm.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
