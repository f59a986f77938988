import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, toTint, useTheme } from '../../theme';
import { Chip, ChipRow, Icon, Row, Text, Touchable, type IconSource } from '../common';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconSource;
  count?: number;
}

export interface SelectorProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice of several, as chips. */
export function ChipSelector<Value extends string | number>({
  options,
  value,
  onChange,
  isWrapping,
  ...fieldProps
}: SelectorProps<Value> & { isWrapping?: boolean }): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipRow isWrapping={isWrapping}>
        {options.map(({ value: optionValue, ...option }) => (
          <Chip
            key={optionValue}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...option}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** One choice of up to four, as tiles that share a row. */
export function TileSelector<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectorProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedSurface = { backgroundColor: toTint(colors.accent), borderColor: colors.primary };
  const restingSurface = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" align="stretch">
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tile, isSelected ? selectedSurface : restingSurface]}
            >
              {option.icon && <Icon icon={option.icon} color={color} />}
              <Text weight="semibold" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: 11,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
