import { Module } from '@nestjs/common';
import type { StandIn } from '../standIn.js';
import { FakeIntegrator } from './fakeIntegrator.js';
import { DevIntegratorController } from './integrator.controller.js';

@Module({ controllers: [DevIntegratorController] })
class IntegratorStandInModule {}

export async function startIntegratorStandIn(): Promise<StandIn> {
  const integrator = new FakeIntegrator();
  return {
    environment: {
      INTEGRATOR_URL: await integrator.listen(),
      INVOICE_POLL_INTERVAL_MS: '500',
    },
    module: {
      module: IntegratorStandInModule,
      providers: [{ provide: FakeIntegrator, useValue: integrator }],
    },
    close: () => integrator.close(),
  };
}
