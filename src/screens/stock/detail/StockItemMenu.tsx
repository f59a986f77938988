import { useNavigation } from '@react-navigation/native';
import type { StockItem } from '@tezgah/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { useConfirmedSave } from '../../useConfirmedSave';

interface StockItemMenuProps {
  item: StockItem;
  onClose: () => void;
}

export function StockItemMenu({ item: { id, name }, onClose }: StockItemMenuProps): ReactNode {
  const navigation = useNavigation();
  const confirmAndSave = useConfirmedSave();

  function deleteItem(): void {
    confirmAndSave({
      title: t('stock.deletion.title', { name }),
      message: t('stock.deletion.message'),
      confirmLabel: t('stock.deletion.action'),
      draft: { name: 'deleteStockItem', input: { id } },
      successMessage: t('stock.deletion.done'),
      onSaved: () => navigation.goBack(),
    });
  }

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
