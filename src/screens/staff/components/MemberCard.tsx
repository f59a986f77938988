import Crown from 'lucide-react-native/icons/crown';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/common';
import { useAction, useConfirmation } from '../../../components/feedback';
import { MenuSheet } from '../../../components/layout';
import { RecordCard } from '../../../components/list';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { toMemberCardView } from '../staff.view';
import { useStaffRequests } from '../useStaffRequests';

export function MemberCard({ member }: { member: Schemas['StaffMember'] }): ReactNode {
  const { id, name, active } = member;
  const isOwner = member.role === 'owner';
  const { getNow } = useShop();
  const { setMemberActive } = useStaffRequests();
  const askConfirmation = useConfirmation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const [reactivateMember] = useAction(() => setMemberActive(id, true));
  const [deactivateMember] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('staff.deactivation.title', { name }),
      message: t('staff.deactivation.message'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await setMemberActive(id, false);
  });

  return (
    <>
      <RecordCard
        leading={<Avatar name={name} tone={active ? 'accent' : 'neutral'} />}
        onPress={() => setIsMenuOpen(true)}
        {...toMemberCardView(member, getNow())}
      />
      {isMenuOpen && (
        <MenuSheet
          title={name}
          subtitle={member.email}
          onClose={() => setIsMenuOpen(false)}
          items={[
            isOwner && {
              icon: Crown,
              title: t('navigation.roles.owner'),
              subtitle: t('staff.ownerRights'),
            },
            !isOwner &&
              active && {
                icon: UserX,
                tone: 'danger',
                title: t('staff.deactivate'),
                onPress: deactivateMember,
              },
            !active && {
              icon: UserCheck,
              tone: 'success',
              title: t('staff.reactivate'),
              isWriteAction: true,
              onPress: reactivateMember,
            },
          ]}
        />
      )}
    </>
  );
}
