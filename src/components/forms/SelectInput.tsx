import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Icon, Text, Touchable, type ActionProps, type IconSource } from '../common';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './Input';

interface SelectInputProps extends FieldProps, ActionProps {
  /** The chosen value's text; empty while there is none. */
  value: string;
  placeholder: string;
  icon?: IconSource;
}

/** Looks like an input, and opens a picker. */
export function SelectInput({
  label,
  hint,
  error,
  isFlexible,
  value,
  placeholder,
  icon,
  ...actionProps
}: SelectInputProps): ReactNode {
  const text = value || placeholder;
  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <Touchable aria-label={label ? `${label}: ${text}` : text} {...actionProps}>
        <InputFrame icon={icon} hasError={Boolean(error)}>
          <Text
            variant="input"
            color={value ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            isFlexible
          >
            {text}
          </Text>
          {!icon && <Icon icon={ChevronDown} color="textMuted" />}
        </InputFrame>
      </Touchable>
    </Field>
  );
}
