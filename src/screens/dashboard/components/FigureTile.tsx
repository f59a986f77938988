import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  type IconSource,
} from '../../../components/common';
import { TEXT_VARIANTS, type Tone } from '../../../theme';
import type { FigureView } from '../dashboard.view';

interface FigureTileProps extends FigureView {
  icon: IconSource;
  tone: Tone;
  onPress: () => void;
}

/** Returns the largest type in which `value` fits half of a 360-point screen. */
function getValueVariant(value: string): keyof typeof TEXT_VARIANTS {
  if (value.length <= 10) return 'figure';
  return value.length <= 12 ? 'heading' : 'rowTitle';
}

export function FigureTile({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: FigureTileProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}. ${caption}`} onPress={onPress} style={styles.tile}>
      <Card gap="xs">
        <Row gap="sm">
          <Icon icon={icon} size="sm" color={tone} />
          <Text variant="label" numberOfLines={1} isFlexible>
            {label}
          </Text>
        </Row>
        <Column>
          <Text
            variant={getValueVariant(value)}
            weight="bold"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.value}
          >
            {value}
          </Text>
          <Text variant="metadata" numberOfLines={1} adjustsFontSizeToFit>
            {caption}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  value: { lineHeight: TEXT_VARIANTS.figure.lineHeight },
});
