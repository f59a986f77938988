import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { SwitchRow } from '../../../components/forms';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { useSaveMutations } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { ExpenseLimitSheet } from './ExpenseLimitSheet';
import { ReceiptTermsSheet } from './ReceiptTermsSheet';
import { WarrantyPeriodSheet } from './WarrantyPeriodSheet';

export function ShopSection(): ReactNode {
  const navigation = useNavigation();
  const { business, members, entitlement } = useShop();
  const [sheet, setSheet] = useState<'expenseLimit' | 'receiptTerms' | 'warranty' | null>(null);
  const [saveMutation] = useAction(useSaveMutations());
  const { expenseLimit, warrantyMonths } = business;
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ListSection title={t('navigation.sections.shop')}>
        <ListRow
          icon={Store}
          title={t('settings.business')}
          subtitle={business.name}
          onPress={() => navigation.navigate('BusinessSettings')}
        />
        <ListRow
          icon={FileText}
          title={t('settings.invoices')}
          subtitle={t('settings.invoicesHint')}
          onPress={() => navigation.navigate('InvoiceSettings')}
        />
        <ListRow
          icon={ReceiptText}
          title={t('documents.termsSetting.title')}
          subtitle={t('documents.termsSetting.hint')}
          isWriteAction
          onPress={() => setSheet('receiptTerms')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('warranty.setting.title')}
          subtitle={
            warrantyMonths > 0
              ? t('warranty.setting.period', { monthCount: warrantyMonths })
              : t('warranty.setting.none')
          }
          isWriteAction
          onPress={() => setSheet('warranty')}
        />
        <ListRow
          icon={Users}
          title={t('staff.title')}
          subtitle={t('staff.count', {
            memberCount: members.filter(({ active }) => active).length,
          })}
          onPress={() => navigation.navigate('Staff')}
        />
        <ListRow
          icon={HandCoins}
          title={t('settings.expenseLimit.title')}
          subtitle={
            expenseLimit === null ? t('settings.expenseLimit.none') : formatAmount(expenseLimit)
          }
          isWriteAction
          onPress={() => setSheet('expenseLimit')}
        />
        <ListRow
          icon={Tags}
          title={t('cash.categoryList.title')}
          subtitle={t('settings.categoriesHint')}
          onPress={() => navigation.navigate('CashCategories')}
        />
      </ListSection>
      <Card>
        <SwitchRow
          label={t('settings.pricesIncludeVat')}
          hint={t('settings.pricesIncludeVatHint')}
          value={business.pricesIncludeVat}
          isDisabled={entitlement.status === 'expired'}
          onChange={(pricesIncludeVat) =>
            saveMutation({ name: 'updateBusiness', input: { pricesIncludeVat } })
          }
        />
      </Card>
      {sheet === 'expenseLimit' && <ExpenseLimitSheet onClose={closeSheet} />}
      {sheet === 'receiptTerms' && <ReceiptTermsSheet onClose={closeSheet} />}
      {sheet === 'warranty' && <WarrantyPeriodSheet onClose={closeSheet} />}
    </>
  );
}
