import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
  /** Leave it out where text beside the bar says the same. */
  label?: string;
}

export function ProgressBar({ value, color = 'primary', label }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
