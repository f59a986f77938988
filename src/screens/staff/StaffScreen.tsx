import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button, Column } from '../../components/common';
import { EmptyState, QueryContent } from '../../components/feedback';
import { Screen, ScreenContent, ScreenFooter } from '../../components/layout';
import { t } from '../../i18n';
import { useStaffQuery } from '../../store/endpoints/membership.endpoints';
import { InvitationCard } from './components/InvitationCard';
import { InvitationSheet } from './components/InvitationSheet';
import { MemberCard } from './components/MemberCard';

export function StaffScreen(): ReactNode {
  const staffQuery = useStaffQuery();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen title={t('staff.title')}>
      <ScreenContent onRefresh={staffQuery.refetch}>
        <QueryContent query={staffQuery}>
          {({ members, invitations }) => (
            <Column gap="sm">
              {members.map((member) => (
                <MemberCard key={member.id} member={member} />
              ))}
              {invitations.map((invitation) => (
                <InvitationCard key={invitation.id} invitation={invitation} />
              ))}
              {members.length === 1 && invitations.length === 0 && (
                <EmptyState
                  icon={Users}
                  title={t('staff.empty.title')}
                  message={t('staff.empty.message')}
                />
              )}
            </Column>
          )}
        </QueryContent>
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon={UserPlus}
          label={t('staff.invite')}
          isWriteAction
          isFlexible
          onPress={() => setIsInviting(true)}
        />
      </ScreenFooter>
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
