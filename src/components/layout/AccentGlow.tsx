import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A faint orange light in the top right corner, drawn behind the siblings that follow it. */
export function AccentGlow(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={360} style={styles.glow}>
      <Defs>
        <RadialGradient id="accentGlow" cx="100%" cy="0%" r="100%">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.16} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#accentGlow)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', top: 0, pointerEvents: 'none' } });
