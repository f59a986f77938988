import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, useTheme } from '../../../theme';

const WINDOW_HEIGHT_SHARE = 0.55;

/** The box of a photo or a viewfinder. It leaves room for a sheet's buttons on a small phone. */
export function PhotoFrame({ children }: { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  return <View style={[styles.frame, { height, backgroundColor: colors.track }]}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.card, overflow: 'hidden' } });
