import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toErrorCode, type AppErrorCode } from '../../errors';
import { formatError } from '../../i18n/format';
import { usePlatform } from '../../platform/adapters';
import { useAction, useToast } from '../feedback';

/** What `FormScreen` and `FormSheet` need of a form. */
export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Whether the values are being saved or are saved, so that leaving loses nothing. */
  isCommitted: () => boolean;
}

export type ValidatedForm<Values extends FieldValues> = FormSubmission &
  UseFormReturn<Values, unknown, FieldValues>;

interface FormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** Resolves to false to keep the form open, as when the user declines a warning. */
  onSubmit: (output: Output) => Promise<void | false>;
  /** The input beside which each error of `onSubmit` appears. Any other error is a toast. */
  fieldByErrorCode?: Partial<Record<AppErrorCode, FieldPath<Values>>>;
}

/** A form that is validated by `schema` and can be saved only once, however often it is tapped. */
export function useValidatedForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldByErrorCode = {},
}: FormOptions<Values, Output>): ValidatedForm<Values> {
  const { playHaptic } = usePlatform();
  const showToast = useToast();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const isCommittedRef = useRef(false);

  async function saveOutput(output: Output): Promise<void> {
    isCommittedRef.current = true;
    try {
      isCommittedRef.current = (await onSubmit(output)) !== false;
    } catch (error) {
      isCommittedRef.current = false;
      const errorCode = toErrorCode(error);
      const fieldName = fieldByErrorCode[errorCode];
      if (!fieldName) return showToast(formatError(errorCode), 'error');
      playHaptic('error');
      form.setError(fieldName, { message: formatError(errorCode) }, { shouldFocus: true });
    }
  }

  const [submitForm, isSubmitting] = useAction(async () => {
    if (!isCommittedRef.current) await form.handleSubmit(saveOutput, () => playHaptic('error'))();
  });

  return {
    ...form,
    submitForm,
    isSubmitting,
    isDirty: form.formState.isDirty,
    isCommitted: () => isCommittedRef.current,
  };
}
