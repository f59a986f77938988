import type { MailContent } from '../mail/mail.service.js';
import type { InvitationRequestDto } from './staff.dto.js';

export const INVITATION_LIFETIME_DAYS = 14;

export function createInvitationMail(
  { name, email, language }: InvitationRequestDto,
  businessName: string,
): MailContent {
  const mailByLanguage = {
    tr: {
      subject: `${businessName} sizi Tezgah’a davet ediyor`,
      text: `Merhaba ${name},\n\n${businessName} sizi ekibine davet etti. Tezgah uygulamasını açın, ${email} adresiyle giriş yapın ve daveti kabul edin. Davet ${INVITATION_LIFETIME_DAYS} gün geçerlidir.`,
    },
    en: {
      subject: `${businessName} invites you to Tezgah`,
      text: `Hello ${name},\n\n${businessName} has invited you to its team. Open the Tezgah app, sign in as ${email} and accept. The invitation is valid for ${INVITATION_LIFETIME_DAYS} days.`,
    },
  };
  return mailByLanguage[language];
}
