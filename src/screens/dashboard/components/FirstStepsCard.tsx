import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column, DividedList } from '../../../components/common';
import { ListRow } from '../../../components/list';
import type { Dashboard, FirstStep } from '../../../database/queries/dashboard.queries';
import { t } from '../../../i18n';
import { useImportAction } from '../../import/useImportAction';
import { useAddActions } from '../useAddActions';

const STEPS: FirstStep[] = ['workOrder', 'stockItem', 'sale', 'customer'];

export function FirstStepsCard({ isStepDone }: Pick<Dashboard, 'isStepDone'>): ReactNode {
  const addActions = useAddActions();
  const importAction = useImportAction();
  const doneProps = {
    icon: Check,
    tone: 'success',
    subtitle: t('dashboard.firstSteps.done'),
  } as const;
  return (
    <Card gap="xs">
      <CardHeader icon={ListChecks} title={t('dashboard.firstSteps.title')} action={importAction} />
      <Column>
        <DividedList>
          {STEPS.map((step) => (
            <ListRow
              key={step}
              title={t(`dashboard.firstSteps.${step}.title`)}
              subtitle={t(`dashboard.firstSteps.${step}.hint`)}
              isWriteAction
              {...(isStepDone[step] ? doneProps : addActions[step])}
            />
          ))}
        </DividedList>
      </Column>
    </Card>
  );
}
