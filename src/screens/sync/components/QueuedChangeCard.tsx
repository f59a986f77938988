import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button, Card, Column, Row, Text, ValueRow } from '../../../components/common';
import { Banner, useAction, useConfirmation } from '../../../components/feedback';
import type { QueuedChange } from '../../../database/queries/queuedChange.queries';
import { t } from '../../../i18n';
import { useServices } from '../../../store/hooks';
import { requireWorkspace } from '../../../store/services';
import { useShop } from '../../../store/shopContext';
import { toQueuedChangeView } from '../queuedChange.view';

interface RejectionActionsProps {
  mutationId: string;
  canRetry: boolean;
}

function RejectionActions({ mutationId, canRetry }: RejectionActionsProps): ReactNode {
  const services = useServices();
  const askConfirmation = useConfirmation();
  const [retryChange] = useAction(() => requireWorkspace(services).retryMutation(mutationId));
  const [discardChange] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await requireWorkspace(services).discardMutation(mutationId);
  });

  return (
    <Row>
      <Button
        variant="danger"
        size="compact"
        label={t('sync.discard.action')}
        isFlexible
        onPress={discardChange}
      />
      {canRetry && (
        <Button
          variant="secondary"
          size="compact"
          label={t('sync.resend')}
          isWriteAction
          isFlexible
          onPress={retryChange}
        />
      )}
    </Row>
  );
}

export function QueuedChangeCard({ change }: { change: QueuedChange }): ReactNode {
  const { title, metadata, enteredValues, reason } = toQueuedChangeView(change, useShop().today);
  const isScreenLock = change.mutation.name === 'setScreenLock';
  return (
    <Card gap="sm">
      <Column>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="metadata">{metadata}</Text>
      </Column>
      {reason !== null && <Banner tone="danger" icon={CircleAlert} message={reason} />}
      {enteredValues.map((enteredValue) => (
        <ValueRow key={enteredValue.label} {...enteredValue} />
      ))}
      {reason !== null && (
        <>
          {isScreenLock && <Text variant="metadata">{t('sync.screenLockErased')}</Text>}
          <RejectionActions mutationId={change.id} canRetry={!isScreenLock} />
        </>
      )}
    </Card>
  );
}
