import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** For the total under a list of amounts. */
  isEmphasized?: boolean;
}

/** A label with its amount or other value at the right. */
export function ValueRow({ label, value, color, isEmphasized }: ValueRowProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="lg"
      justify="space-between"
      align={isEmphasized ? 'center' : 'flex-start'}
    >
      <Text
        variant={isEmphasized ? 'rowTitle' : 'body'}
        color={isEmphasized ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'heading' : 'body'}
        weight={isEmphasized ? 'bold' : 'semibold'}
        color={color}
        align="right"
        isNumeric
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { maxWidth: '68%' } });
