import { Injectable, type Type } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { encodeSignature, type Instant, type MutationDraft } from '@tezgah/domain';
import * as argon2 from 'argon2';
import { subDays } from 'date-fns';
import { v7 as createId } from 'uuid';
import { insertFile } from '../../src/attachments/attachment.repository.js';
import type { SessionDto } from '../../src/auth/auth.dto.js';
import { users } from '../../src/auth/auth.tables.js';
import { SessionService } from '../../src/auth/session.service.js';
import { UserRepository, type Membership, type User } from '../../src/auth/user.repository.js';
import { BusinessService } from '../../src/business/business.service.js';
import { Database } from '../../src/database/database.js';
import { writeRecords } from '../../src/records/writeRecords.js';
import { PushService } from '../../src/sync/push.service.js';
import { DEMO_BUSINESS, DEMO_SIGNATURE_PATH } from './demoCatalog.js';
import { createDemoHistory, DEMO_DAY_COUNT } from './demoHistory.js';
import { completeInvoice, seedIntegratorKey } from './invoiceSeeder.js';

export const DEMO_PASSWORD = 'tezgah123';

interface ShopOptions {
  ownerEmail: string;
  technicianEmail: string;
  hasDemoData?: boolean;
  hasIntegratorKey?: boolean;
  /** How long ago the trial started. */
  trialAgeDays?: number;
}

export interface SeededShop {
  owner: SessionDto;
  technician: SessionDto;
}

type MemberUser = User & { membership: Membership };

/** Creates shops through the production services and mutations. */
@Injectable()
export class ShopSeeder {
  private readonly passwordHash = argon2.hash(DEMO_PASSWORD);

  constructor(
    private readonly database: Database,
    private readonly moduleRef: ModuleRef,
  ) {}

  async seedDemoShopOnce(options: ShopOptions): Promise<void> {
    if (await this.getProvider(UserRepository).findByEmail(options.ownerEmail)) return;
    await this.seedShop({ ...options, hasDemoData: true, hasIntegratorKey: true });
  }

  async seedShop(options: ShopOptions): Promise<SeededShop> {
    const trialAgeDays = options.trialAgeDays ?? (options.hasDemoData ? DEMO_DAY_COUNT : 0);
    const trialStart = subDays(new Date(), trialAgeDays).toISOString();
    const owner = await this.createOwner(await this.createUser(options.ownerEmail, trialStart));
    const technician = await this.createTechnician(
      await this.createUser(options.technicianEmail, trialStart),
      owner.membership.businessId,
    );
    if (options.hasIntegratorKey) {
      await seedIntegratorKey(this.moduleRef, owner.membership.businessId);
    }
    if (options.hasDemoData) await this.pushDemoHistory({ owner, technician });

    const sessions = this.getProvider(SessionService);
    return {
      owner: await sessions.startSession(owner),
      technician: await sessions.startSession(technician),
    };
  }

  async seedTechnician(businessId: string, email: string): Promise<SessionDto> {
    const user = await this.createUser(email, new Date().toISOString());
    const technician = await this.createTechnician(user, businessId);
    return this.getProvider(SessionService).startSession(technician);
  }

  private async createUser(email: string, createdAt: Instant): Promise<User> {
    const user = { id: createId(), email, createdAt, passwordHash: await this.passwordHash };
    await this.database.orm.insert(users).values(user);
    return { ...user, membership: null };
  }

  private async createOwner(user: User): Promise<MemberUser> {
    const { membership } = await this.getProvider(BusinessService).createBusiness(
      user,
      DEMO_BUSINESS,
    );
    if (!membership) throw new Error(`user ${user.id} has no membership after the setup`);
    const { memberId, businessId } = membership;
    return { ...user, membership: { id: memberId, businessId, role: 'owner', active: true } };
  }

  private async createTechnician(user: User, businessId: string): Promise<MemberUser> {
    const member = {
      id: createId(),
      userId: user.id,
      role: 'technician',
      name: 'Can Aydın',
      active: true,
      updatedAt: user.createdAt,
    } as const;
    await this.database.orm.transaction((transaction) =>
      writeRecords(transaction, businessId, (store) => store.put('members', member)),
    );
    return { ...user, membership: { ...member, businessId } };
  }

  private async pushDemoHistory(
    usersByRole: Record<Membership['role'], MemberUser>,
  ): Promise<void> {
    const history = createDemoHistory(new Date().toISOString(), {
      owner: usersByRole.owner.membership.id,
      technician: usersByRole.technician.membership.id,
    });
    for (const { role, occurredAt, drafts } of history) {
      const mutations = drafts.map((draft) => ({ ...draft, id: createId(), occurredAt }));
      const { membership } = usersByRole[role];
      const { results } = await this.getProvider(PushService).pushMutations(membership, {
        mutations,
      });
      const error = results.find((result) => result.error)?.error;
      if (error) throw new Error(`a demo mutation was rejected: ${error.message}`);

      for (const draft of drafts) await this.completeDraft(membership.businessId, draft);
    }
  }

  /** Does what follows a mutation in a real shop: an invoice's delivery or a file's upload. */
  private async completeDraft(businessId: string, { name, input }: MutationDraft): Promise<void> {
    if (name === 'createInvoice') {
      await completeInvoice(this.moduleRef, { businessId, invoiceId: input.id });
    }
    if (name === 'addAttachment') {
      const bytes = Buffer.from(encodeSignature(DEMO_SIGNATURE_PATH));
      await insertFile(this.database.orm, { businessId, id: input.id }, bytes);
    }
  }

  private getProvider<Provider>(type: Type<Provider>): Provider {
    return this.moduleRef.get(type, { strict: false });
  }
}
