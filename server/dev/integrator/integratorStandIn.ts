import { Module } from '@nestjs/common';
import type { StandIn } from '../standIn.js';

@Module({})
class IntegratorStandInModule {}

export async function startIntegratorStandIn(): Promise<StandIn> {
  return { environment: {}, module: { module: IntegratorStandInModule }, close: async () => {} };
}
