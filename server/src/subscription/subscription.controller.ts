import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import {
  entitlementSchema,
  plansSchema,
  purchaseSchema,
  type EntitlementDto,
  type PlanDto,
  type PurchaseDto,
} from './subscription.dto.js';
import { SubscriptionService } from './subscription.service.js';

@Controller('subscription')
export class SubscriptionController {
  constructor(private readonly subscriptions: SubscriptionService) {}

  @Get()
  @Access('viewRecords')
  @ApiOkResponse({ standardSchema: entitlementSchema })
  getEntitlement(@CurrentMembership() { businessId }: Membership): Promise<EntitlementDto> {
    return this.subscriptions.getEntitlement(businessId);
  }

  @Get('plans')
  @Access('viewRecords')
  @ApiOkResponse({ standardSchema: plansSchema })
  listPlans(): PlanDto[] {
    return this.subscriptions.listPlans();
  }

  @Post('orders')
  @Access('buyPlan')
  @ApiCreatedResponse({ standardSchema: entitlementSchema })
  openOrder(
    @CurrentMembership() { businessId }: Membership,
    @Body({ schema: purchaseSchema }) body: PurchaseDto,
  ): Promise<EntitlementDto> {
    return this.subscriptions.openOrder(businessId, body);
  }
}
