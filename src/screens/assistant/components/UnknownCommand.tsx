import type { ReactNode } from 'react';
import { Column, Text } from '../../../components/common';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { ADD_ACTION_NAMES, useAddActions } from '../../dashboard/useAddActions';
import type { CommandProps } from '../command.model';
import { TranscriptCard } from '../transcript/TranscriptCard';
import { AssistantFrame } from './AssistantFrame';

export function UnknownCommand({ command }: CommandProps): ReactNode {
  const addActions = useAddActions();
  return (
    <AssistantFrame>
      <TranscriptCard command={command} />
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('assistant.unknown.title')}
        </Text>
        <Text color="textMuted">{t('assistant.unknown.message')}</Text>
      </Column>
      <ListSection title={t('assistant.unknown.manualOptions')}>
        {ADD_ACTION_NAMES.map((name) => (
          <ListRow
            key={name}
            {...addActions[name]}
            title={t(`dashboard.quickAdd.${name}`)}
            isWriteAction
          />
        ))}
      </ListSection>
    </AssistantFrame>
  );
}
