import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toUpperCase } from '../../i18n/format';
import { RADII, type Tone } from '../../theme';
import type { IconSource } from './Icon';
import { TintedIcon, TintedSurface, TintedText } from './TintedSurface';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: 'sm' | 'md' | 'xl';
}

export function IconTile({ icon, tone = 'accent', size = 'md' }: IconTileProps): ReactNode {
  return (
    <TintedSurface tone={tone} style={[styles.tile, styles[size]]}>
      <TintedIcon icon={icon} size={size} />
    </TintedSurface>
  );
}

/** A tile with the first letters of the first and last word of `name`. */
export function Avatar({ name, tone = 'accent' }: { name: string; tone?: Tone }): ReactNode {
  const [firstLetter = '', ...otherLetters] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (
    <TintedSurface aria-hidden tone={tone} style={[styles.tile, styles.md]}>
      <TintedText weight="bold" maxFontSizeMultiplier={1.2}>
        {toUpperCase(firstLetter + (otherLetters.at(-1) ?? ''), 'tr')}
      </TintedText>
    </TintedSurface>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  sm: { width: 36, height: 36, borderRadius: 10 },
  md: { width: 44, height: 44, borderRadius: RADII.control },
  xl: { width: 72, height: 72, borderRadius: RADII.sheet },
});
