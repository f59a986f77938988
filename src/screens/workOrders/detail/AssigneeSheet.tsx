import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useAction, useToast } from '../../../components/feedback';
import { MenuSheet } from '../../../components/layout';
import type { ListRowProps } from '../../../components/list';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import type { OrderSheetProps } from '../orderProps';

export function AssigneeSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const { members } = useShop();
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const [assignOrder] = useAction(async (assignedMemberId: string | null) => {
    if (assignedMemberId === order.assignedMemberId) return;
    await saveMutations({ name: 'assignWorkOrder', input: { id: order.id, assignedMemberId } });
    showToast(t('common.saved'));
  });

  function toItem(memberId: string | null, title: string): ListRowProps {
    return {
      icon: memberId ? User : UserX,
      tone: memberId ? 'accent' : 'neutral',
      title,
      isSelected: memberId === order.assignedMemberId,
      onPress: () => assignOrder(memberId),
    };
  }

  return (
    <MenuSheet
      title={t('workOrders.assignee.title')}
      onClose={onClose}
      items={[
        ...members.filter(({ active }) => active).map(({ id, name }) => toItem(id, name)),
        toItem(null, t('workOrders.assignee.none')),
      ]}
    />
  );
}
