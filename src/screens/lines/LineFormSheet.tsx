import type { LineInput } from '@tezgah/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Row } from '../../components/common';
import { AmountField, FormSheet, QuantityField, TextField } from '../../components/forms';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { previewLineGross, type LineDraft } from './lineForm.model';
import { useLineForm } from './useLineForm';
import { VatFields } from './VatFields';

interface LineFormSheetProps {
  draft: LineDraft;
  title?: string;
  /** Gets the line, with a new id if `draft` has none. Resolves to false to keep the sheet open. */
  onSubmit: (line: LineInput) => Promise<void | false> | void;
  /** Adds a remove button. The caller closes the sheet. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Adds or edits one line of a sale or work order. */
export function LineFormSheet({
  draft,
  title = t(draft.id ? 'lines.form.editTitle' : `lines.form.createTitle.${draft.kind}`),
  onSubmit,
  onRemove,
  onClose,
}: LineFormSheetProps): ReactNode {
  const form = useLineForm(draft, async (line) =>
    (await onSubmit(line)) === false ? false : onClose(),
  );
  const { control } = form;
  const gross = previewLineGross(useWatch({ control }));
  const hasTypedCost = draft.kind === 'part' && !draft.stockItemId;

  return (
    <FormSheet
      title={title}
      form={form}
      submitButton={{ label: t(draft.id ? 'common.save' : 'common.add') }}
      secondaryButton={
        onRemove && {
          label: t('lines.form.remove'),
          icon: Trash,
          variant: 'danger',
          isWriteAction: true,
          onPress: onRemove,
        }
      }
      onClose={onClose}
    >
      <TextField
        control={control}
        name="description"
        label={t('lines.form.description')}
        autoFocus={!draft.description}
      />
      <Row gap="md" align="flex-start">
        <AmountField
          control={control}
          name="unitPrice"
          label={t('lines.form.unitPrice')}
          isFlexible
        />
        <QuantityField
          control={control}
          name="qty"
          label={t('lines.form.qty')}
          returnKeyType={hasTypedCost ? undefined : 'done'}
          isFlexible
        />
      </Row>
      <FormProvider {...form}>
        <VatFields
          hint={gross === null ? undefined : t('lines.form.gross', { amount: formatAmount(gross) })}
        />
      </FormProvider>
      {hasTypedCost && (
        <AmountField
          control={control}
          name="unitCost"
          label={t('lines.form.unitCost')}
          hint={t('lines.form.unitCostHint')}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      )}
    </FormSheet>
  );
}
