import { skipToken } from '@reduxjs/toolkit/query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { SectionTitle } from '../../../components/common';
import { EmptyState } from '../../../components/feedback';
import { FormScreen } from '../../../components/forms';
import { FooterAmount } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatAmount, joinParts } from '../../../i18n/format';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { CustomerSearchSheet } from '../../customers/components/CustomerSearchSheet';
import { TenderFields } from '../../payments/TenderFields';
import { CartItemPicker } from './CartItemPicker';
import { CartLines } from './CartLines';
import { SaleCustomerCard } from './SaleCustomerCard';
import { useCart } from './useCart';
import { useSaleForm, type SaleFormOptions } from './useSaleForm';

interface SaleFormProps extends SaleFormOptions {
  /** Shown above the inputs. */
  header?: ReactNode;
}

export function SaleForm({ header, ...options }: SaleFormProps): ReactNode {
  const form = useSaleForm(options);
  const cart = useCart(form);
  const { field: customerField } = useController({ control: form.control, name: 'customerId' });
  const customer = useCustomerQuery(customerField.value ?? skipToken).currentData ?? null;
  const [isCustomerSearchOpen, setIsCustomerSearchOpen] = useState(false);
  const payMethod = useWatch({ control: form.control, name: 'tender.method' });
  const isCartEmpty = cart.lines.length === 0;
  const isCustomerMissing = payMethod === 'account' && customerField.value === null;
  const openCustomerSearch = (): void => setIsCustomerSearchOpen(true);

  function selectCustomer(customerId: string): void {
    customerField.onChange(customerId);
    setIsCustomerSearchOpen(false);
  }

  return (
    <FormScreen
      title={t('sales.form.title')}
      form={form}
      footerLeading={
        <FooterAmount
          label={joinParts(t('lines.total'), t(`common.payMethods.${payMethod}`))}
          amount={formatAmount(cart.total)}
        />
      }
      submitButton={
        isCustomerMissing
          ? { label: t('customers.picker.title'), onPress: openCustomerSearch }
          : { label: t('sales.form.submit'), isDisabled: isCartEmpty }
      }
    >
      {header}
      <SaleCustomerCard
        customer={customer}
        onChoose={openCustomerSearch}
        onRemove={() => customerField.onChange(null)}
      />
      <CartItemPicker cart={cart} />
      {isCartEmpty ? (
        <EmptyState
          icon={ShoppingBag}
          title={t('sales.form.empty.title')}
          message={t('sales.form.empty.message')}
        />
      ) : (
        <FormProvider {...form}>
          <CartLines cart={cart} />
          <SectionTitle title={t('sales.payment')} />
          <TenderFields total={cart.total} amountDue={cart.total} customer={customer} />
        </FormProvider>
      )}
      {isCustomerSearchOpen && (
        <CustomerSearchSheet
          onSelect={selectCustomer}
          onClose={() => setIsCustomerSearchOpen(false)}
        />
      )}
    </FormScreen>
  );
}
