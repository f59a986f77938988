import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '../../components/common';
import { t } from '../../i18n';
import type { StackParams } from '../../routes';
import { useShop } from '../../store/shopContext';

/** Returns the button that opens the import, or undefined for a member who may not import. */
export function useImportAction(params?: StackParams['Import']): ButtonProps | undefined {
  const navigation = useNavigation();
  if (!useShop().hasPermission('importData')) return undefined;
  return {
    label: t('common.importFromExcel'),
    isWriteAction: true,
    onPress: () => navigation.navigate('Import', params),
  };
}
