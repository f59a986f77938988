import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatAmountInput } from '../../i18n/format';
import { Input, type InputProps } from './Input';
import { amountSchema } from './schemas';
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

interface TextFieldProps extends InputProps {
  /** Rewrites the text when the input loses focus. */
  normalizeText?: (text: string) => string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  normalizeText,
  ...props
}: BoundProps<Values, TextFieldProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function handleBlur(): void {
    const text = normalizeText?.(field.value) ?? field.value;
    if (text !== field.value) field.onChange(text);
    field.onBlur();
  }

  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Shows the amount that will be saved: `2.500` becomes `2.500,00`. Invalid text stays as typed. */
function normalizeAmountText(text: string): string {
  const { data: amount } = amountSchema.safeParse(text);
  return amount === undefined ? text : formatAmountInput(amount);
}

export function AmountField<Values extends FieldValues>(
  props: BoundProps<Values, InputProps>,
): ReactNode {
  return (
    <TextField
      prefix="₺"
      placeholder={formatAmountInput(0)}
      keyboardType="decimal-pad"
      normalizeText={normalizeAmountText}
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
