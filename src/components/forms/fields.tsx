import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatAmountInput } from '../../i18n/format';
import { Input, type InputProps } from './Input';
import { ChipSelector, TileSelector, type SelectorProps } from './Selectors';
import { SwitchRow, type ToggleProps } from './Toggles';

/** Binds a control to the field `name` of a form, in place of its value and change props. */
export type BoundProps<Values extends FieldValues, Props> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText'
> & {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
};

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, InputProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function AmountField<Values extends FieldValues>(
  props: BoundProps<Values, InputProps>,
): ReactNode {
  return (
    <TextField
      prefix="₺"
      placeholder={formatAmountInput(0)}
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...props}
    />
  );
}

export function QuantityField<Values extends FieldValues>(
  props: BoundProps<Values, InputProps>,
): ReactNode {
  return <TextField placeholder="0" keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}

/** Autofill is off, because it would offer the user's own number for a customer's. */
export function PhoneField<Values extends FieldValues>(
  props: BoundProps<Values, InputProps>,
): ReactNode {
  return (
    <TextField
      icon={Phone}
      placeholder="05__ ___ __ __"
      keyboardType="phone-pad"
      autoComplete="off"
      {...props}
    />
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ToggleProps>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function ChipField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SelectorProps<string | number> & { isWrapping?: boolean }>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipSelector
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function TileField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SelectorProps<string>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TileSelector
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
