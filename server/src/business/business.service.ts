import { Injectable } from '@nestjs/common';
import { initializeBusiness } from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import type { AccountDto } from '../auth/auth.dto.js';
import { toAccount } from '../auth/session.service.js';
import type { User } from '../auth/user.repository.js';
import { Database } from '../database/database.js';
import { insertCounters } from '../records/counter.repository.js';
import { writeRecords } from '../records/writeRecords.js';
import type { BusinessSetupDto } from './business.dto.js';
import { assertNoActiveMembership } from './membership.repository.js';

@Injectable()
export class BusinessService {
  constructor(private readonly database: Database) {}

  async createBusiness(
    user: User,
    { ownerName, ...details }: BusinessSetupDto,
  ): Promise<AccountDto> {
    const businessId = createId();
    const memberId = createId();
    const newBusiness = {
      details: { ...details, phone: details.phone ?? null },
      owner: { userId: user.id, name: ownerName ?? details.name },
      trialStart: user.createdAt,
      createdAt: new Date().toISOString(),
    };

    await this.database.orm.transaction(async (transaction) => {
      await assertNoActiveMembership(transaction, user.id);
      await insertCounters(transaction, businessId);
      await writeRecords(transaction, businessId, (store) =>
        initializeBusiness({ store, businessId, memberId, createId }, newBusiness),
      );
    });
    return toAccount({
      ...user,
      membership: { id: memberId, businessId, role: 'owner', active: true },
    });
  }
}
