import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, useTheme } from '../../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

const MAX_BADGE_COUNT = 999;

interface IconButtonProps extends ActionProps {
  icon: IconSource;
  /** Read by screen readers only. */
  label: string;
  /** `plain` sits inside an input or a row; `large` stands beside a `Button`. */
  variant?: 'outlined' | 'plain' | 'large';
  badgeCount?: number;
  badgeColor?: 'primary' | 'danger';
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  badgeCount = 0,
  badgeColor = 'primary',
  ...actionProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const surface = variant !== 'plain' && {
    backgroundColor: colors.surface,
    borderColor: variant === 'large' ? colors.inputBorder : colors.border,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, variant === 'large' && styles.large, surface]}
      {...actionProps}
    >
      <Icon icon={icon} color={variant === 'plain' ? 'textSecondary' : 'textPrimary'} />
      {badgeCount > 0 && (
        <View style={styles.badgeFrame}>
          <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>
            <Text
              variant="label"
              color="primaryForeground"
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  large: { width: SIZES.button, height: SIZES.button },
  // Wider than the button, whose width would otherwise truncate a long count.
  badgeFrame: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: 2 * SIZES.touchTarget,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
