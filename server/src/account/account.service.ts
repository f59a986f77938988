import { Injectable } from '@nestjs/common';
import { requireRecord } from '@tezgah/domain';
import { SignInCodeService } from '../auth/signInCode.service.js';
import type { User } from '../auth/user.repository.js';
import { Database, type Executor } from '../database/database.js';
import { writeRecords } from '../records/writeRecords.js';
import { deleteReceivedInvitations } from '../staff/invitation.repository.js';
import { deleteBusiness, deleteUser, listMemberships } from './account.repository.js';

/** The member stays, with no user, so that the shop's history keeps the name. */
function detachMember(transaction: Executor, businessId: string, memberId: string): Promise<void> {
  return writeRecords(transaction, businessId, async (store) => {
    const member = await requireRecord(store, 'members', memberId);
    store.put('members', { ...member, userId: null, active: false });
  });
}

@Injectable()
export class AccountService {
  constructor(
    private readonly codes: SignInCodeService,
    private readonly database: Database,
  ) {}

  /** Deletes the user and, for an owner, the whole business. */
  async deleteAccount(user: User, code: string): Promise<void> {
    await this.codes.consumeCode(user.email, code);
    await this.database.orm.transaction(async (transaction) => {
      for (const { id, businessId, role } of await listMemberships(transaction, user.id)) {
        if (role === 'owner') await deleteBusiness(transaction, businessId);
        else await detachMember(transaction, businessId, id);
      }
      await deleteReceivedInvitations(transaction, user.email);
      await deleteUser(transaction, user.id);
    });
  }
}
