import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme';
import { Column, Row } from '../common';

/** The width of a phone number in metadata, at the default font size. */
const MIN_LEADING_WIDTH = 90;

interface SplitRowProps {
  /** An amount or a badge at the right. */
  trailing: ReactNode;
  align?: ViewStyle['alignItems'];
  children: ReactNode;
}

/** Text with a value beside it. The value moves below when it would leave the text no room. */
export function SplitRow({ trailing, align, children }: SplitRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row align={align} justify="flex-end" isWrapping style={styles.row}>
      <Column style={[styles.leading, { width: MIN_LEADING_WIDTH * fontScale }]}>{children}</Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm, rowGap: 2 },
  leading: { flexGrow: 1, flexShrink: 1 },
});
