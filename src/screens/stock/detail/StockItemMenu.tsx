import { useNavigation } from '@react-navigation/native';
import type { StockItem } from '@tezgah/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { useRecordDeletion } from '../../useRecordDeletion';

interface StockItemMenuProps {
  item: StockItem;
  onClose: () => void;
}

export function StockItemMenu({ item: { id, name }, onClose }: StockItemMenuProps): ReactNode {
  const navigation = useNavigation();
  const deleteItem = useRecordDeletion('stock', { id, name });

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: Pencil,
          title: t('stock.form.editTitle'),
          isWriteAction: true,
          onPress: () => navigation.navigate('StockItemForm', { id }),
        },
        {
          icon: Trash,
          tone: 'danger',
          title: t('stock.deletion.action'),
          isWriteAction: true,
          onPress: deleteItem,
        },
      ]}
    />
  );
}
