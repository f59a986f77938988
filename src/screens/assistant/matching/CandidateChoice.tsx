import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button, Column, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { AssistantFrame } from '../components/AssistantFrame';

export interface ChoiceOptions {
  /** Shown above the candidates. */
  header: ReactNode;
  /** Labels the button that goes on with no record. Without it, a record has to be chosen. */
  skipLabel?: string;
}

interface CandidateChoiceProps extends ChoiceOptions {
  kind: 'customer' | 'item';
  spokenName: string;
  candidateCards: ReactNode[];
  onSearch: () => void;
  onSkip: () => void;
}

/** Asks which record a spoken name means. */
export function CandidateChoice({
  kind,
  spokenName,
  header,
  candidateCards,
  skipLabel,
  onSearch,
  onSkip,
}: CandidateChoiceProps): ReactNode {
  const titleKey = candidateCards.length > 0 ? 'title' : 'notFound';
  const footer = (
    <Column gap="xs" isFlexible>
      <Button
        variant="secondary"
        icon={Search}
        label={t(`assistant.${kind}Choice.search`)}
        onPress={onSearch}
      />
      {skipLabel ? (
        <Button variant="text" size="compact" label={skipLabel} onPress={onSkip} />
      ) : null}
    </Column>
  );
  return (
    <AssistantFrame footer={footer}>
      {header}
      <Text role="heading" variant="heading">
        {t(`assistant.${kind}Choice.${spokenName ? titleKey : 'unnamed'}`, { name: spokenName })}
      </Text>
      {candidateCards.length > 0 ? (
        <Column gap="sm">{candidateCards}</Column>
      ) : (
        <Text color="textMuted">{t('assistant.noCandidates')}</Text>
      )}
    </AssistantFrame>
  );
}
