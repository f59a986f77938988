import { Injectable } from '@nestjs/common';
import { assertWritable, DomainError, requireRecord } from '@tezgah/domain';
import { assertNoActiveMembership } from '../business/membership.repository.js';
import { Database } from '../database/database.js';
import { writeRecords } from '../records/writeRecords.js';
import { listSentInvitations } from './invitation.repository.js';
import { listStaffMembers } from './member.repository.js';
import type { MemberChangeDto, StaffDto } from './staff.dto.js';

@Injectable()
export class StaffService {
  constructor(private readonly database: Database) {}

  async getStaff(businessId: string): Promise<StaffDto> {
    return {
      members: await listStaffMembers(this.database.orm, businessId),
      invitations: await listSentInvitations(this.database.orm, businessId),
    };
  }

  /** Deactivating works after expiry too, because it protects the shop's records. */
  changeMember(businessId: string, id: string, { active }: MemberChangeDto): Promise<void> {
    return this.database.orm.transaction((transaction) =>
      writeRecords(transaction, businessId, async (store) => {
        const member = await requireRecord(store, 'members', id);
        if (member.role === 'owner' || !member.userId) {
          throw new DomainError('forbidden', `member ${id} is the owner or has no account`);
        }
        if (member.active === active) return;
        if (active) {
          assertWritable(
            await requireRecord(store, 'businesses', businessId),
            new Date().toISOString(),
          );
          await assertNoActiveMembership(transaction, member.userId);
        }
        store.put('members', { ...member, active });
      }),
    );
  }
}
