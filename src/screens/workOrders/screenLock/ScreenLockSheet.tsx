import { MAX_NAME_LENGTH, SCREEN_LOCK_KINDS, type ScreenLockCredential } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useAction } from '../../../components/feedback';
import { FormSheet, TextField, TileField, useValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { PatternPad } from './PatternPad';
import { screenLockSchema } from './screenLock.model';

export interface ScreenLockProps {
  credential: ScreenLockCredential | null;
  onChange: (credential: ScreenLockCredential | null) => Promise<void> | void;
}

export function ScreenLockSheet({
  credential,
  onChange,
  onClose,
}: ScreenLockProps & { onClose: () => void }): ReactNode {
  async function saveCredential(newCredential: ScreenLockCredential | null): Promise<void> {
    await onChange(newCredential);
    onClose();
  }

  const form = useValidatedForm({
    schema: screenLockSchema,
    defaultValues: credential ?? { kind: 'pin', secret: '' },
    onSubmit: saveCredential,
  });
  const { control, getValues } = form;
  const kind = useWatch({ control, name: 'kind' });
  const secretField = useController({ control, name: 'secret' }).field;
  const [removeLock] = useAction(() => saveCredential(null));

  return (
    <FormSheet
      title={t('screenLock.title')}
      subtitle={t('screenLock.privacy')}
      form={form}
      secondaryButton={
        credential
          ? { label: t('screenLock.remove'), isWriteAction: true, onPress: removeLock }
          : undefined
      }
      onClose={onClose}
    >
      <TileField
        control={control}
        name="kind"
        options={SCREEN_LOCK_KINDS.map((value) => ({
          value,
          label: t(`screenLock.kinds.${value}.name`),
        }))}
      />
      {kind === 'pattern' && (
        <PatternPad
          pattern={secretField.value}
          onChange={(getPattern) => secretField.onChange(getPattern(getValues('secret')))}
        />
      )}
      <TextField
        control={control}
        name="secret"
        label={t(`screenLock.kinds.${kind}.label`)}
        // An error takes the hint's line, so the pad does not move under a finger when it clears.
        hint={kind === 'pattern' ? t('screenLock.kinds.pattern.hint') : undefined}
        keyboardType={kind === 'password' ? 'visible-password' : 'number-pad'}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
