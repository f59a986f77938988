import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { z } from 'zod';
import { Access } from '../../src/auth/access.decorator.js';
import { FakeIntegrator, getFakeIntegratorKey } from './fakeIntegrator.js';
import { FAKE_INTEGRATOR_MODES } from './fakeIntegratorAccount.js';

const modeRequestSchema = z.object({ businessId: z.uuid(), mode: z.enum(FAKE_INTEGRATOR_MODES) });

/** Lets a developer, or a test in another process, choose how a seeded shop's invoices end. */
@Controller('dev/integrator')
export class DevIntegratorController {
  constructor(private readonly integrator: FakeIntegrator) {}

  @Post()
  @Access('public')
  @HttpCode(HttpStatus.NO_CONTENT)
  setMode(@Body({ schema: modeRequestSchema }) body: z.infer<typeof modeRequestSchema>): void {
    this.integrator.getAccount(getFakeIntegratorKey(body.businessId)).mode = body.mode;
  }
}
