import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, Text } from '../../../components/common';
import { PermissionDenied } from '../../../components/feedback';
import { t } from '../../../i18n';
import { RADII, useTheme } from '../../../theme';
import { formatRecordingTime, toBarRatios } from './recording.view';
import type { MicrophoneState } from './useMicrophone';

const BAR_COUNT = 32;
const BAR_WIDTH = 5;
const METER_HEIGHT = 56;

function LevelMeter({ levels }: { levels: number[] }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = levels.length > 0 ? colors.primary : colors.border;
  return (
    <Row aria-hidden gap="xs" justify="center" style={styles.meter}>
      {toBarRatios(levels, BAR_COUNT).map((ratio, index) => (
        <View key={index} style={[styles.bar, { backgroundColor, height: ratio * METER_HEIGHT }]} />
      ))}
    </Row>
  );
}

export function MicrophoneCard({ state }: { state: MicrophoneState }): ReactNode {
  const title = t(`assistant.recording.${state.status}.title`);
  const hint = t(`assistant.recording.${state.status}.hint`);
  if (state.status === 'denied') {
    return (
      <Card isFlush>
        <PermissionDenied icon={MicOff} title={title} message={hint} />
      </Card>
    );
  }

  const isListening = state.status === 'listening';
  return (
    <Card tone={isListening ? 'accent' : undefined}>
      <Column gap="xs" aria-live={isListening ? 'off' : 'polite'}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {hint}
        </Text>
      </Column>
      <LevelMeter levels={isListening ? state.levels : []} />
      <Text variant="label" align="center" isNumeric>
        {formatRecordingTime(isListening ? state.durationMs : 0)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADII.pill },
});
