import { Spinner } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING, toTint, useTheme } from '../../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

const CONTENT_COLOR_BY_VARIANT = {
  primary: 'primaryForeground',
  secondary: 'textPrimary',
  danger: 'danger',
  text: 'accent',
} as const;

export interface ButtonProps extends ActionProps {
  label: string;
  icon?: IconSource;
  variant?: keyof typeof CONTENT_COLOR_BY_VARIANT;
  /** `inline` lines a `text` button up with the text around it, and keeps its touch target. */
  size?: 'regular' | 'compact' | 'inline';
  isLoading?: boolean;
  /** Takes the free space of its row. */
  isFlexible?: boolean;
  /** For screen readers, where `label` is ambiguous on its own. */
  accessibleLabel?: string;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isFlexible,
  accessibleLabel,
  ...actionProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = CONTENT_COLOR_BY_VARIANT[variant];
  const surfaceByVariant = {
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderColor: colors.inputBorder, borderWidth: 1 },
    danger: { backgroundColor: toTint(colors.danger) },
    text: null,
  };

  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      style={[styles.base, styles[size], surfaceByVariant[variant], isFlexible && styles.flexible]}
      {...actionProps}
    >
      {isLoading && <Spinner aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && (
        <Icon icon={icon} color={contentColor} size={size === 'inline' ? 'sm' : 'md'} />
      )}
      <Text
        variant={size === 'inline' ? 'body' : 'rowTitle'}
        weight="semibold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  regular: { minHeight: SIZES.button },
  compact: { minHeight: SIZES.touchTarget },
  inline: { minHeight: SIZES.touchTarget, margin: -SPACING.md, gap: SPACING.xs },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
