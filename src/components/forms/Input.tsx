import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import { RADII, SIZES, SPACING, TEXT_VARIANTS, useTheme } from '../../theme';
import { Icon, Row, Text, type IconSource } from '../common';
import { MAX_FONT_SCALE } from '../common/Text';
import { SheetFocusContext } from '../layout/useSheetKeyboard';
import { Field, type FieldProps } from './Field';

interface InputFrameProps {
  icon?: IconSource;
  /** Text before the value, such as `₺`. */
  prefix?: string;
  /** A plain `IconButton`, a text `Button` or a `Badge`. */
  trailing?: ReactNode;
}

/** The box of an input, also for controls that open a picker. */
export function InputFrame({
  icon,
  prefix,
  trailing,
  isFocused,
  hasError,
  children,
}: InputFrameProps & { isFocused?: boolean; hasError?: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const restingBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = hasError ? colors.danger : restingBorderColor;
  return (
    <Row
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        !trailing && styles.frameWithoutTrailing,
      ]}
    >
      {icon && <Icon icon={icon} color="textMuted" />}
      {prefix ? (
        <Text aria-hidden variant="input" color="textMuted" style={styles.prefix}>
          {prefix}
        </Text>
      ) : null}
      {children}
      {trailing}
    </Row>
  );
}

export interface InputProps extends FieldProps, InputFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

/** The keyboard's return key moves to the next input, unless `onSubmitEditing` is given. */
export function Input({
  label,
  hint,
  error,
  isFlexible,
  icon,
  prefix,
  trailing,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = usePlatform();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const sheetFocus = use(SheetFocusContext);
  const shouldFocusInSheet = autoFocus && sheetFocus?.canAutoFocus;
  const NativeInput = sheetFocus ? SheetTextInput : TextInput;
  const hasOwnReturnKey =
    inputProps.multiline || inputProps.onSubmitEditing || inputProps.returnKeyType;
  const nextKeyProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useEffect(() => {
    if (shouldFocusInSheet) inputRef.current?.focus();
  }, [shouldFocusInSheet]);

  return (
    <Field label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <InputFrame
        icon={icon}
        prefix={prefix}
        trailing={trailing}
        isFocused={isFocused}
        hasError={Boolean(error)}
      >
        <NativeInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !sheetFocus}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          // iOS gives a number pad a button in place of the key, in English unless it has a label.
          inputAccessoryViewButtonLabel={t(hasOwnReturnKey ? 'common.done' : 'common.next')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            sheetFocus?.setFocusedInput(inputRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            sheetFocus?.setFocusedInput(null);
            onBlur?.(event);
          }}
          {...inputProps}
          {...(hasOwnReturnKey ? {} : nextKeyProps)}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.input,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  frameWithoutTrailing: { paddingRight: 14 },
  prefix: { marginRight: -SPACING.xs },
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
