import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native';
import { RADII, useTheme, type ColorName } from '../../theme';
import { Column, Row, ValueRow } from '../common';

const DIAMETER = 84;
const RING_WIDTH = 14;
/** A longer value leaves its label no room beside the ring on a 360-point screen. */
const MAX_INLINE_VALUE_LENGTH = 11;

export interface Slice {
  label: string;
  /** A negative value appears in the legend only. */
  value: number;
  valueText: string;
  color: ColorName;
}

/** A ring of shares. Its legend holds every label and value, so screen readers skip the ring. */
export function DonutChart({ slices }: { slices: Slice[] }): ReactNode {
  const { colors } = useTheme();
  const isInline = slices.every(({ valueText }) => valueText.length <= MAX_INLINE_VALUE_LENGTH);
  const Container = isInline ? Row : Column;
  return (
    <Container gap="lg">
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <VictoryPie
          standalone={false}
          width={DIAMETER}
          height={DIAMETER}
          padding={0}
          innerRadius={DIAMETER / 2 - RING_WIDTH}
          padAngle={slices.length > 1 ? 2 : 0}
          data={slices.map((slice, index) => ({ x: index, y: Math.max(slice.value, 0) }))}
          colorScale={slices.map((slice) => colors[slice.color])}
          labels={() => null}
        />
      </Svg>
      <Column gap="xs" isFlexible={isInline}>
        {slices.map(({ label, valueText, color }, index) => (
          <Row key={index} align="flex-start">
            <View style={[styles.marker, { backgroundColor: colors[color] }]} />
            <Column isFlexible>
              <ValueRow label={label} value={valueText} />
            </Column>
          </Row>
        ))}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  marker: { width: 8, height: 8, marginTop: 6, borderRadius: RADII.pill },
});
