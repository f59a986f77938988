import { SIGN_IN_CODE_LENGTH } from '@tezgah/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { MAX_FONT_SCALE } from '../../../components/common/Text';
import { Field } from '../../../components/forms';
import { t } from '../../../i18n';
import { RADII, SPACING, TEXT_VARIANTS, useTheme } from '../../../theme';
import { appendCodeText } from '../signIn.model';

/** The input for the `code` of the form in the enclosing `FormProvider`. */
export function CodeField({ onComplete }: { onComplete?: () => void }): ReactNode {
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController<{ code: string }>({ name: 'code' });
  const cellsRef = useRef<OtpTextInput>(null);
  const error = fieldState.error?.message;

  // The form holds the code, because the library's own cells take neither a paste nor an autofill.
  useEffect(() => {
    // `setValue` focuses the last cell that it fills, which the space makes the first empty one.
    cellsRef.current?.setValue(`${field.value} `.slice(0, SIGN_IN_CODE_LENGTH));
  }, [field.value]);

  function handleCellText(cellText: string): void {
    // A cell reports the empty text of a backspace, which `onKeyPress` handles.
    if (cellText === '') return;
    const code = appendCodeText(field.value, cellText);
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete?.();
  }

  return (
    <Field label={t('auth.code.label')} error={error}>
      <OtpTextInput
        ref={cellsRef}
        aria-label={t('auth.code.label')}
        inputCount={SIGN_IN_CODE_LENGTH}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        caretHidden
        maxLength={undefined}
        onChangeText={handleCellText}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Backspace' && field.onChange(field.value.slice(0, -1))
        }
        tintColor={error ? colors.danger : colors.primary}
        offTintColor={error ? colors.danger : colors.inputBorder}
        containerStyle={styles.cells}
        textInputStyle={StyleSheet.flatten([
          styles.cell,
          { color: colors.textPrimary, backgroundColor: colors.surface },
        ])}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm },
  cell: {
    fontFamily: TEXT_VARIANTS.figure.fontFamily,
    fontSize: TEXT_VARIANTS.figure.fontSize,
    fontWeight: 'normal',
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
