import { randomUUID } from 'node:crypto';
import { Body, Controller, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import { Access } from '../../src/auth/access.decorator.js';
import type { SessionDto } from '../../src/auth/auth.dto.js';
import { idSchema } from '../../src/http/fields.dto.js';
import { ShopSeeder, type SeededShop } from './shopSeeder.js';

const shopRequestSchema = z.object({
  hasDemoData: z.boolean().default(false),
  hasIntegratorKey: z.boolean().default(true),
  trialAgeDays: z.number().optional(),
});

/** Gives each test a shop of its own, with a signed-in owner and technician. */
@Controller('dev/shops')
export class DevShopController {
  constructor(private readonly seeder: ShopSeeder) {}

  @Post()
  @Access('public')
  createShop(
    @Body({ schema: shopRequestSchema }) body: z.infer<typeof shopRequestSchema>,
  ): Promise<SeededShop> {
    const domain = `${randomUUID().slice(0, 8)}.test`;
    return this.seeder.seedShop({
      ...body,
      ownerEmail: `usta@${domain}`,
      technicianEmail: `kalfa@${domain}`,
    });
  }

  @Post(':id/technicians')
  @Access('public')
  addTechnician(@Param('id', { schema: idSchema }) businessId: string): Promise<SessionDto> {
    return this.seeder.seedTechnician(businessId, `cirak@${randomUUID()}.test`);
  }
}
