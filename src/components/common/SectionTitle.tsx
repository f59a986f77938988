import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toUpperCase } from '../../i18n/format';
import { Row } from './Stack';
import { Text } from './Text';

export interface SectionTitleProps {
  title: string;
  /** A figure for the section, such as a day's total. */
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps): ReactNode {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="label" style={styles.title}>
        {toUpperCase(title)}
      </Text>
      {detail !== undefined && (
        <Text variant="label" isNumeric>
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { letterSpacing: 0.5 } });
