import { Injectable } from '@nestjs/common';
import { assertWritable, DomainError } from '@tezgah/domain';
import { addDays } from 'date-fns';
import { v7 as createId } from 'uuid';
import type { AccountDto } from '../auth/auth.dto.js';
import { toAccount } from '../auth/session.service.js';
import type { User } from '../auth/user.repository.js';
import { requireBusiness } from '../business/business.repository.js';
import { assertNoActiveMembership } from '../business/membership.repository.js';
import { Database } from '../database/database.js';
import { MailService } from '../mail/mail.service.js';
import { RateLimiter, type RateLimit } from '../rateLimit/rateLimiter.js';
import { writeRecords } from '../records/writeRecords.js';
import {
  deleteInvitation,
  listReceivedInvitations,
  upsertInvitation,
} from './invitation.repository.js';
import { createInvitationMail, INVITATION_LIFETIME_DAYS } from './invitationMail.js';
import { listStaffMembers } from './member.repository.js';
import type { InvitationRequestDto, ReceivedInvitationsDto } from './staff.dto.js';

const INVITATIONS_PER_BUSINESS: RateLimit = {
  name: 'invitations per business',
  maxRequestCount: 20,
  windowSeconds: 3600,
};

@Injectable()
export class InvitationService {
  constructor(
    private readonly database: Database,
    private readonly mail: MailService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** The answer does not tell whether the email has an account in another business. */
  async sendInvitation(businessId: string, request: InvitationRequestDto): Promise<void> {
    const { orm } = this.database;
    const { email, name } = request;
    const now = new Date();
    const business = await requireBusiness(orm, businessId);
    assertWritable(business, now.toISOString());
    const staffMembers = await listStaffMembers(orm, businessId);
    if (staffMembers.some((member) => member.email === email)) {
      throw new DomainError('already_member', `email is a member of business ${businessId}`);
    }

    await this.rateLimiter.countRequest(INVITATIONS_PER_BUSINESS, businessId);
    const expiresAt = addDays(now, INVITATION_LIFETIME_DAYS).toISOString();
    await upsertInvitation(orm, { businessId, id: createId(), email, name, expiresAt });
    await this.mail.sendMail(email, createInvitationMail(request, business.name));
  }

  async revokeInvitation(businessId: string, id: string): Promise<void> {
    if (!(await deleteInvitation(this.database.orm, businessId, id))) {
      throw new DomainError('invitation_not_found', `invitation ${id} does not exist`);
    }
  }

  async listInvitations({ email }: User): Promise<ReceivedInvitationsDto> {
    const invitations = await listReceivedInvitations(this.database.orm, email);
    return invitations.map(({ id, businessName }) => ({ id, businessName }));
  }

  acceptInvitation(user: User, id: string): Promise<AccountDto> {
    return this.database.orm.transaction(async (transaction) => {
      await assertNoActiveMembership(transaction, user.id);
      const invitations = await listReceivedInvitations(transaction, user.email);
      const invitation = invitations.find((candidate) => candidate.id === id);
      if (!invitation || !(await deleteInvitation(transaction, invitation.businessId, id))) {
        throw new DomainError('invitation_not_found', `user ${user.id} has no invitation ${id}`);
      }

      const { businessId, name } = invitation;
      const updatedAt = new Date().toISOString();
      const member = {
        id: createId(),
        userId: user.id,
        role: 'technician',
        name,
        active: true,
        updatedAt,
      } as const;
      await writeRecords(transaction, businessId, (store) => store.put('members', member));
      return toAccount({ ...user, membership: { ...member, businessId } });
    });
  }
}
