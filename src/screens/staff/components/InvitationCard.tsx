import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { IconTile } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { MenuSheet } from '../../../components/layout';
import { RecordCard } from '../../../components/list';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { toInvitationCardView } from '../staff.view';
import { useStaffRequests } from '../useStaffRequests';

export function InvitationCard({
  invitation,
}: {
  invitation: Schemas['SentInvitation'];
}): ReactNode {
  const { getNow } = useShop();
  const requests = useStaffRequests();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [resendInvitation] = useAction(() => requests.sendInvitation(invitation));
  const [revokeInvitation] = useAction(() => requests.revokeInvitation(invitation.id));

  return (
    <>
      <RecordCard
        leading={<IconTile icon={Mail} tone="warning" />}
        onPress={() => setIsMenuOpen(true)}
        {...toInvitationCardView(invitation, getNow())}
      />
      {isMenuOpen && (
        <MenuSheet
          title={invitation.name}
          subtitle={invitation.email}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: Send,
              title: t('staff.resend'),
              isWriteAction: true,
              onPress: resendInvitation,
            },
            { icon: MailX, tone: 'danger', title: t('staff.revoke'), onPress: revokeInvitation },
          ]}
        />
      )}
    </>
  );
}
