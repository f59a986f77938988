import { Module } from '@nestjs/common';
import { RateLimiter } from './rateLimiter.js';

@Module({ providers: [RateLimiter], exports: [RateLimiter] })
export class RateLimitModule {}
