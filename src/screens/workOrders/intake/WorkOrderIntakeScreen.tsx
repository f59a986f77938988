import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../routes';
import { IntakeForm } from './IntakeForm';

export function WorkOrderIntakeScreen({
  navigation,
  route,
}: ScreenProps<'WorkOrderIntake'>): ReactNode {
  return (
    <IntakeForm
      draft={route.params ?? {}}
      onSaved={(id) => navigation.replace('WorkOrderDetail', { id })}
    />
  );
}
