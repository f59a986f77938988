import { Module } from '@nestjs/common';
import { RateLimitModule } from '../rateLimit/rateLimit.module.js';
import { TrackingController } from './tracking.controller.js';
import { TrackingService } from './tracking.service.js';

@Module({
  imports: [RateLimitModule],
  controllers: [TrackingController],
  providers: [TrackingService],
})
export class TrackingModule {}
