import { Controller, Get } from '@nestjs/common';
import { sql } from 'kysely';
import { z } from 'zod';

import { Access } from '../auth/access.decorator.js';
import { Database } from '../database/database.js';
import { Responds } from '../openapi/responds.decorator.js';
import { RouteRateLimit } from '../rate-limits/rate-limit.guard.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Access('public')
  @RouteRateLimit('none')
  @Responds(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await sql`SELECT 1`.execute(this.database.query);
    return { status: 'ok' };
  }
}
