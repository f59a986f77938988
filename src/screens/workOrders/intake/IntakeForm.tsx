import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { IconButton } from '../../../components/common';
import { FormScreen } from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { WorkOrderFields } from '../form/WorkOrderFields';
import { CustomerSection } from './CustomerSection';
import { DeviceSection } from './DeviceSection';
import type { IntakeDraft } from './intake.model';
import { IntakeExtras } from './IntakeExtras';
import { useIntakeForm } from './useIntakeForm';
import { useIntakeSelection } from './useIntakeSelection';
import { WarrantySection } from './WarrantySection';

interface IntakeFormProps {
  draft: IntakeDraft;
  /** Shown above the inputs. */
  header?: ReactNode;
  onSaved: (workOrderId: string) => void;
}

function LoadedIntakeForm({ draft, header, onSaved }: IntakeFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useIntakeForm(draft, onSaved);
  const selection = useIntakeSelection(form, draft);
  const newDeviceType = useWatch({ control: form.control, name: 'device.type' });
  const storedDevice = selection.devices.find(({ id }) => id === selection.deviceSelection);
  return (
    <FormScreen
      title={t('intake.title')}
      form={form}
      submitButton={{ label: t('intake.submit') }}
      actions={
        !header && (
          <IconButton
            icon={Mic}
            label={t('intake.dictate')}
            onPress={() => navigation.dispatch(StackActions.replace('Assistant'))}
          />
        )
      }
    >
      {header}
      <FormProvider {...form}>
        <CustomerSection selection={selection} shouldFocusPhone={!draft.phone} />
        <DeviceSection selection={selection} />
        {storedDevice && <WarrantySection deviceId={storedDevice.id} />}
        <WorkOrderFields deviceType={storedDevice?.type ?? newDeviceType} />
        <IntakeExtras />
      </FormProvider>
    </FormScreen>
  );
}

/** The whole intake screen, filled in from `draft`. */
export function IntakeForm({ draft, ...props }: IntakeFormProps): ReactNode {
  const customerQuery = useCustomerQuery(draft.customerId ?? skipToken);
  if (!draft.customerId) return <LoadedIntakeForm draft={draft} {...props} />;
  return (
    <QueryScreen query={customerQuery} variant="form" title={t('intake.title')}>
      {({ phone }) => <LoadedIntakeForm draft={{ ...draft, phone }} {...props} />}
    </QueryScreen>
  );
}
