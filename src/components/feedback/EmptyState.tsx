import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { Button, Column, IconTile, Text, type ButtonProps, type IconSource } from '../common';

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Shown under `action`. */
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="xl" />
      <Column gap="xs" style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column gap="sm" style={styles.action}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  texts: { maxWidth: 300 },
  action: { minWidth: 200 },
});
