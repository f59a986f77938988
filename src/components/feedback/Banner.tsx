import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '../../theme';
import { Button, Text, type ButtonProps, type IconSource } from '../common';
import { TintedIcon, TintedSurface } from '../common/TintedSurface';

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  /** Text, which may hold nested `Text`. */
  message: ReactNode;
  action?: ButtonProps;
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  return (
    <TintedSurface tone={tone} aria-live="polite" style={styles.banner}>
      <TintedIcon icon={icon} size="sm" />
      <Text isFlexible>{message}</Text>
      {action && <Button variant="text" size="inline" {...action} />}
    </TintedSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});
