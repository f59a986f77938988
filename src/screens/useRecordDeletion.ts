import { useNavigation } from '@react-navigation/native';
import { t } from '../i18n';
import { useConfirmedSave } from './useConfirmedSave';

/** Each of these catalogue sections has its `deletion` messages. */
const MUTATION_BY_SECTION = {
  customers: 'deleteCustomer',
  devices: 'deleteDevice',
  stock: 'deleteStockItem',
} as const;

/** Returns the function that asks once, deletes the record and leaves its detail screen. */
export function useRecordDeletion(
  section: keyof typeof MUTATION_BY_SECTION,
  { id, name }: { id: string; name: string },
): () => void {
  const navigation = useNavigation();
  const confirmAndSave = useConfirmedSave();
  return () =>
    confirmAndSave({
      title: t(`${section}.deletion.title`, { name }),
      message: t(`${section}.deletion.message`),
      confirmLabel: t(`${section}.deletion.action`),
      draft: { name: MUTATION_BY_SECTION[section], input: { id } },
      successMessage: t(`${section}.deletion.done`),
      onSaved: () => navigation.goBack(),
    });
}
