import { MAX_WARRANTY_MONTHS } from '@tezgah/domain';
import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { useSaveSetting } from './useSaveSetting';

const schema = z.object({
  warrantyMonths: z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= MAX_WARRANTY_MONTHS, {
      error: () => t('warranty.setting.invalid', { maxCount: MAX_WARRANTY_MONTHS }),
    })
    .transform(Number),
});

export function useWarrantyPeriodForm(onSaved: () => void): ValidatedForm<z.input<typeof schema>> {
  const saveSetting = useSaveSetting(onSaved);
  return useValidatedForm({
    schema,
    defaultValues: { warrantyMonths: String(useShop().business.warrantyMonths) },
    onSubmit: (input) => saveSetting({ name: 'updateBusiness', input }),
  });
}
