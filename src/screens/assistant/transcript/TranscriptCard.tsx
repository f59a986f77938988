import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactNode } from 'react';
import { Button, Card, Icon, Row, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { hasSavedRecord, type CommandProps } from '../command.model';
import { CorrectionSheet } from './CorrectionSheet';
import { toTranscriptSegments } from './transcript.view';

function Transcript({ command }: CommandProps): ReactNode {
  if (command.transcript === '')
    return <Text color="textMuted">{t('assistant.transcript.empty')}</Text>;
  return (
    <Text variant="heading" weight="regular" color="textSecondary">
      “
      {toTranscriptSegments(command).map(({ text, isUnderstood }, index) =>
        isUnderstood ? (
          <Text key={index} variant="heading" weight="semibold" color="accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      ”
    </Text>
  );
}

/** What was said, with the understood words highlighted, and `children` under it. */
export function TranscriptCard({
  command,
  children,
}: CommandProps & { children?: ReactNode }): ReactNode {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isCorrectable = command.status !== 'queued' && !hasSavedRecord(command);
  return (
    <Card gap="sm">
      <Row>
        <Icon icon={AudioLines} size="sm" color="accent" />
        <Text variant="label" isFlexible>
          {t('assistant.transcript.title')}
        </Text>
        {isCorrectable && (
          <Button
            variant="text"
            size="inline"
            label={t('assistant.transcript.correct')}
            onPress={() => setIsCorrecting(true)}
          />
        )}
      </Row>
      <Transcript command={command} />
      {children}
      {isCorrecting && <CorrectionSheet command={command} onClose={() => setIsCorrecting(false)} />}
    </Card>
  );
}
