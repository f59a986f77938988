import type { ModuleRef } from '@nestjs/core';
import { CONFIG, type Config } from '../../src/config/config.js';
import { Database } from '../../src/database/database.js';
import { IntegratorAccountService } from '../../src/invoices/integrator/integratorAccount.service.js';
import { InvoiceService } from '../../src/invoices/invoice.service.js';
import { InvoiceDeliveryService } from '../../src/invoices/invoiceDelivery.service.js';
import type { InvoiceKey } from '../../src/invoices/invoice.repository.js';
import { FakeIntegrator, getFakeIntegratorKey } from '../integrator/fakeIntegrator.js';

const IN_ANY_MODULE = { strict: false };

/** Gives the shop a key of the fake integrator, unless the server is pointed at another one. */
export async function seedIntegratorKey(moduleRef: ModuleRef, businessId: string): Promise<void> {
  const { INTEGRATOR_URL } = moduleRef.get<Config>(CONFIG, IN_ANY_MODULE);
  if (INTEGRATOR_URL !== moduleRef.get(FakeIntegrator, IN_ANY_MODULE).getUrl()) return;
  const { orm } = moduleRef.get(Database, IN_ANY_MODULE);
  const accounts = moduleRef.get(IntegratorAccountService, IN_ANY_MODULE);
  await accounts.storeKey(orm, businessId, getFakeIntegratorKey(businessId));
}

/** Issues, sends and polls ahead of the jobs, so that a shop no longer changes once it is seeded. */
export async function completeInvoice(moduleRef: ModuleRef, key: InvoiceKey): Promise<void> {
  const delivery = moduleRef.get(InvoiceDeliveryService, IN_ANY_MODULE);
  await moduleRef.get(InvoiceService, IN_ANY_MODULE).issueInvoice(key);
  await delivery.advanceDelivery(key);
  await delivery.advanceDelivery(key);
}
