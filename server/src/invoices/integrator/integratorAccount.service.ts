import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CONFIG, type Config } from '../../config/config.js';
import { Database, type Executor } from '../../database/database.js';
import { integratorKeys } from '../invoice.tables.js';
import { InvoiceError } from '../invoiceError.js';
import { HttpInvoiceIntegrator } from './httpInvoiceIntegrator.js';
import type { InvoiceIntegrator } from './invoiceIntegrator.js';
import { decryptSecret, encryptSecret } from './secretEncryption.js';

/** Each business has a key of its own, so that none can invoice under another's tax number. */
@Injectable()
export class IntegratorAccountService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
  ) {}

  async getIntegrator(businessId: string): Promise<InvoiceIntegrator> {
    // A missing address is reported first, because no key can be entered without one.
    this.requireBaseUrl();
    return this.createIntegrator(await this.readKey(businessId));
  }

  createIntegrator(key: string): InvoiceIntegrator {
    const timeoutMs = this.config.INTEGRATOR_TIMEOUT_MS;
    return new HttpInvoiceIntegrator({ baseUrl: this.requireBaseUrl(), key, timeoutMs });
  }

  async hasKey(businessId: string): Promise<boolean> {
    return (await this.findEncryptedKey(businessId)) !== undefined;
  }

  async storeKey(transaction: Executor, businessId: string, key: string): Promise<void> {
    const encryptionKey = this.config.ENCRYPTION_KEY;
    const encryptedKey = encryptSecret(key, { encryptionKey, businessId });
    await transaction
      .insert(integratorKeys)
      .values({ businessId, encryptedKey })
      .onConflictDoUpdate({ target: integratorKeys.businessId, set: { encryptedKey } });
  }

  private requireBaseUrl(): string {
    const baseUrl = this.config.INTEGRATOR_URL;
    if (!baseUrl) throw new InvoiceError('integrator_not_configured', 'INTEGRATOR_URL is not set');
    return baseUrl;
  }

  private async readKey(businessId: string): Promise<string> {
    const encryptedKey = await this.findEncryptedKey(businessId);
    if (!encryptedKey) {
      throw new InvoiceError('integrator_key_missing', `business ${businessId} has no key`);
    }
    try {
      return decryptSecret(encryptedKey, { encryptionKey: this.config.ENCRYPTION_KEY, businessId });
    } catch {
      const message = `the key of business ${businessId} was stored under another ENCRYPTION_KEY`;
      throw new InvoiceError('integrator_key_invalid', message);
    }
  }

  private async findEncryptedKey(businessId: string): Promise<string | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(integratorKeys)
      .where(eq(integratorKeys.businessId, businessId));
    return row?.encryptedKey;
  }
}
