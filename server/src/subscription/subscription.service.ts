import { randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { DomainError, getEntitlement } from '@tezgah/domain';
import { requireBusiness } from '../business/business.repository.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { EntitlementDto, PlanDto, PurchaseDto } from './subscription.dto.js';
import { listOrders, upsertOrder } from './subscriptionOrder.repository.js';

/** Digits only after the prefix, because people copy it into a banking app by eye. */
function createReference(): string {
  return `TZG${randomInt(1_000_000_000, 10_000_000_000)}`;
}

@Injectable()
export class SubscriptionService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
  ) {}

  listPlans(): PlanDto[] {
    if (!this.config.SUBSCRIPTION_PLANS || !this.findBankAccount()) {
      throw new DomainError(
        'billing_not_configured',
        'SUBSCRIPTION_PLANS, BANK_ACCOUNT_HOLDER and BANK_IBAN must all be set',
      );
    }
    return this.config.SUBSCRIPTION_PLANS;
  }

  async getEntitlement(businessId: string): Promise<EntitlementDto> {
    const { orm } = this.database;
    const business = await requireBusiness(orm, businessId);
    const { status, endsAt } = getEntitlement(business, new Date().toISOString());
    const [latestOrder] = await listOrders(orm, businessId);
    const bankAccount = this.findBankAccount();
    if (!latestOrder || latestOrder.confirmedAt || !bankAccount) return { status, endsAt };

    const { reference, monthCount, price } = latestOrder;
    return { status, endsAt, pendingOrder: { reference, monthCount, price, ...bankAccount } };
  }

  /** Choosing the same plan again keeps its reference, which may already be on a transfer. */
  async openOrder(businessId: string, { planId }: PurchaseDto): Promise<EntitlementDto> {
    const plan = this.listPlans().find(({ id }) => id === planId);
    if (!plan) throw new DomainError('not_found', `planId ${planId} is not on sale`);

    const { monthCount, price } = plan;
    const orders = await listOrders(this.database.orm, businessId);
    const pendingOrder = orders.find(
      (order) => !order.confirmedAt && order.monthCount === monthCount && order.price === price,
    );
    await upsertOrder(this.database.orm, {
      businessId,
      reference: pendingOrder?.reference ?? createReference(),
      monthCount,
      price,
      orderedAt: new Date().toISOString(),
    });
    return this.getEntitlement(businessId);
  }

  private findBankAccount(): { accountHolder: string; iban: string } | null {
    const { BANK_ACCOUNT_HOLDER: accountHolder, BANK_IBAN: iban } = this.config;
    return accountHolder && iban ? { accountHolder, iban } : null;
  }
}
