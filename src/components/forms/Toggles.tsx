import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { SIZES, useTheme } from '../../theme';
import { Card, Column, Icon, Row, Text, Touchable } from '../common';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

function ToggleLabel({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  return (
    <Column isFlexible>
      <Text variant="rowTitle" weight="medium">
        {label}
      </Text>
      {hint ? <Text variant="metadata">{hint}</Text> : null}
    </Column>
  );
}

export function SwitchRow({ label, hint, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.switchRow}>
      <ToggleLabel label={label} hint={hint} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
      />
    </Row>
  );
}

/** A decision that needs the user's explicit tick, as a card. */
export function CheckboxCard({ label, hint, value, onChange, isDisabled }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Card>
        <Row gap="md">
          <Icon
            icon={value ? SquareCheck : Square}
            size="lg"
            color={value ? 'accent' : 'textMuted'}
          />
          <ToggleLabel label={label} hint={hint} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ switchRow: { minHeight: SIZES.touchTarget } });
