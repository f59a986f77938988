import MailOpen from 'lucide-react-native/icons/mail-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button, Card, CardHeader, SectionTitle, Text } from '../../components/common';
import { Banner, useAction } from '../../components/feedback';
import { t } from '../../i18n';
import { acceptInvitation } from '../../store/account.thunks';
import { useReceivedInvitationsQuery } from '../../store/endpoints/membership.endpoints';
import { useAppDispatch } from '../../store/hooks';

/** An owner often sends the invitation while the invitee waits on this screen. */
const POLLING_INTERVAL_MS = 10_000;

export function ReceivedInvitations(): ReactNode {
  const dispatch = useAppDispatch();
  const {
    data: invitations = [],
    isError,
    refetch,
  } = useReceivedInvitationsQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  const [joinBusiness, isJoining] = useAction((id: string) => dispatch(acceptInvitation(id)));

  if (isError) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        message={t('setup.invitation.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (invitations.length === 0) return null;
  return (
    <>
      {invitations.map(({ id, businessName }) => (
        <Card key={id} tone="success">
          <CardHeader icon={MailOpen} title={businessName} />
          <Text color="textSecondary">{t('setup.invitation.message')}</Text>
          <Button
            label={t('setup.invitation.accept')}
            isLoading={isJoining}
            onPress={() => joinBusiness(id)}
          />
        </Card>
      ))}
      <SectionTitle title={t('setup.invitation.alternative')} />
    </>
  );
}
