import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text } from '../common';

export interface FieldProps {
  label?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  /** Shares its row equally with other fields. */
  isFlexible?: boolean;
}

/** A control with its label above it, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  children,
}: FieldProps & { children?: ReactNode }): ReactNode {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon icon={CircleAlert} size="sm" color="danger" />
          <Text role="alert" variant="metadata" color="danger" isFlexible>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="metadata">{hint}</Text> : null}
    </Column>
  );
}
