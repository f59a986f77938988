import { SIGNATURE_SIZE } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, Text } from '../../../components/common';
import { Field, FormSheet, useValidatedForm } from '../../../components/forms';
import { getReceiptTerms } from '../../../documents/intakeReceipt.view';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { DrawingSurface, type Point } from '../components/DrawingSurface';
import { formatPathCommand, signatureSchema } from './signature.model';
import { SignatureImage } from './SignatureImage';

interface SignatureSheetProps {
  onSign: (path: string) => Promise<void> | void;
  onClose: () => void;
}

/** Shows the customer the terms that the receipt prints above their signature. */
export function SignatureSheet({ onSign, onClose }: SignatureSheetProps): ReactNode {
  const terms = getReceiptTerms(useShop().business);
  const form = useValidatedForm({
    schema: signatureSchema,
    defaultValues: { path: '' },
    onSubmit: async ({ path }) => {
      await onSign(path);
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'path' });

  // Several points can arrive between two renders, so `field.value` may be stale.
  function appendPoint(command: 'M' | 'L', point: Point): void {
    field.onChange(form.getValues('path') + formatPathCommand(command, point));
  }

  return (
    <FormSheet
      title={t('attachments.signature.title')}
      form={form}
      submitButton={{ label: t('attachments.signature.save') }}
      secondaryButton={{ label: t('attachments.signature.clear'), onPress: () => form.reset() }}
      onClose={onClose}
    >
      {terms ? <Text variant="metadata">{terms}</Text> : null}
      <Field hint={t('attachments.signature.padHint')} error={fieldState.error?.message}>
        <Card tone="accent" isFlush>
          <DrawingSurface
            viewBoxWidth={SIGNATURE_SIZE.width}
            onStrokeStart={(point) => appendPoint('M', point)}
            onStrokeMove={(point) => appendPoint('L', point)}
          >
            <SignatureImage path={field.value} width="100%" />
          </DrawingSurface>
        </Card>
      </Field>
    </FormSheet>
  );
}
