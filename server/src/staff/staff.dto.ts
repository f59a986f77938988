import { ROLES } from '@tezgah/domain';
import { z } from 'zod';
import { emailSchema, nameSchema } from '../http/fields.dto.js';
import { LANGUAGES } from '../mail/mail.service.js';

const staffMemberSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
    lastSyncedAt: z.string().nullable(),
  })
  .meta({ id: 'StaffMember' });

const sentInvitationSchema = z
  .object({ id: z.string(), name: z.string(), email: z.string(), expiresAt: z.string() })
  .meta({ id: 'SentInvitation' });

export const staffSchema = z
  .object({ members: z.array(staffMemberSchema), invitations: z.array(sentInvitationSchema) })
  .meta({ id: 'Staff' });

export const invitationRequestSchema = z
  .object({ email: emailSchema, name: nameSchema, language: z.enum(LANGUAGES).default('tr') })
  .meta({ id: 'InvitationRequest' });

export const memberChangeSchema = z.object({ active: z.boolean() }).meta({ id: 'MemberChange' });

export const receivedInvitationsSchema = z.array(
  z.object({ id: z.string(), businessName: z.string() }).meta({ id: 'ReceivedInvitation' }),
);

export type StaffDto = z.infer<typeof staffSchema>;
export type InvitationRequestDto = z.infer<typeof invitationRequestSchema>;
export type MemberChangeDto = z.infer<typeof memberChangeSchema>;
export type ReceivedInvitationsDto = z.infer<typeof receivedInvitationsSchema>;
