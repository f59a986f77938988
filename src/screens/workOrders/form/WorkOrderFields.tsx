import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Row } from '../../../components/common';
import { AmountField } from '../../../components/forms';
import { t } from '../../../i18n';
import { AccessoriesField } from './AccessoriesField';
import { DueDateField } from './DueDateField';
import { FaultField } from './FaultField';
import type { WorkOrderFormValues } from './workOrderForm.model';

/** The inputs that intake and editing share, for the form in the enclosing `FormProvider`. */
export function WorkOrderFields({ deviceType }: { deviceType: string }): ReactNode {
  const { control } = useFormContext<WorkOrderFormValues>();
  return (
    <>
      <FaultField deviceType={deviceType} />
      <AccessoriesField deviceType={deviceType} />
      <Row gap="md" align="flex-start">
        <AmountField
          control={control}
          name="estimate"
          label={t('workOrders.fields.estimate')}
          returnKeyType="done"
          isFlexible
        />
        <DueDateField />
      </Row>
    </>
  );
}
