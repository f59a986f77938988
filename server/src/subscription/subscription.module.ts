import { Module } from '@nestjs/common';
import { SubscriptionController } from './subscription.controller.js';
import { SubscriptionService } from './subscription.service.js';

@Module({ controllers: [SubscriptionController], providers: [SubscriptionService] })
export class SubscriptionModule {}
