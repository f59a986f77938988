import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '../../components/forms';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { BusinessFields } from '../setup/BusinessFields';
import { useBusinessForm } from './form/useBusinessForm';

export function BusinessSettingsScreen({ navigation }: ScreenProps<'BusinessSettings'>): ReactNode {
  const form = useBusinessForm(() => navigation.goBack());
  return (
    <FormScreen title={t('settings.business')} subtitle={t('settings.businessHint')} form={form}>
      <FormProvider {...form}>
        <BusinessFields
          lastInputProps={{ returnKeyType: 'done', onSubmitEditing: form.submitForm }}
        />
      </FormProvider>
    </FormScreen>
  );
}
