import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Divider } from '../common';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  /** Shown above the first segment's row. */
  header?: ReactNode;
  children: ReactNode;
}

/** One row's part of a card that spans several rows of a virtualised list. */
export function CardSegment({ isFirst, isLast, header, children }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.segment, surface, isFirst && styles.first, isLast && styles.last]}>
      {isFirst && header ? <View style={styles.header}>{header}</View> : null}
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    marginBottom: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  header: { paddingTop: 10, paddingBottom: SPACING.md },
});
