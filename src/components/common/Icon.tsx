import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ICON_SIZES, useTheme, type ColorName } from '../../theme';

/** A default import from `lucide-react-native/icons/<name>`; the package's index holds them all. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

const FIXED_SIZE = { flexShrink: 0 };

export function Icon({ icon: Glyph, size = 'md', color = 'textPrimary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={ICON_SIZES[size]} color={colors[color]} style={FIXED_SIZE} />;
}
