import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { nameSchema } from '../../../components/forms/schemas';
import { useShop } from '../../../store/shopContext';
import { useSaveSetting } from './useSaveSetting';

const schema = z.object({ name: nameSchema });

export function useProfileForm(onSaved: () => void): ValidatedForm<z.input<typeof schema>> {
  const saveSetting = useSaveSetting(onSaved);
  return useValidatedForm({
    schema,
    defaultValues: { name: useShop().member.name },
    onSubmit: (input) => saveSetting({ name: 'updateProfile', input }),
  });
}
