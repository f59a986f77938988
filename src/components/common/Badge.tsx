import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '../../theme';
import type { IconSource } from './Icon';
import { TintedIcon, TintedSurface, TintedText } from './TintedSurface';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <TintedSurface tone={tone} style={styles.badge}>
      {icon && <TintedIcon icon={icon} size="sm" />}
      <TintedText variant="label" numberOfLines={1}>
        {label}
      </TintedText>
    </TintedSurface>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
