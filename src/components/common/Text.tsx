import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS, useTheme, type ColorName } from '../../theme';

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Muted for `label` and `metadata`, and primary otherwise, by default. */
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
  /** Takes the free space of its row. */
  isFlexible?: boolean;
  isStruckThrough?: boolean;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  isNumeric,
  isFlexible,
  isStruckThrough,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'label' || variant === 'metadata' ? 'textMuted' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isNumeric && styles.numeric,
        isFlexible && styles.flexible,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
