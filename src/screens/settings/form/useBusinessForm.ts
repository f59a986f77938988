import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { useShop } from '../../../store/shopContext';
import {
  businessFormSchema,
  toBusinessFormValues,
  type BusinessFormValues,
} from '../../setup/businessForm.model';
import { useSaveSetting } from './useSaveSetting';

export function useBusinessForm(onSaved: () => void): ValidatedForm<BusinessFormValues> {
  const saveSetting = useSaveSetting(onSaved);
  return useValidatedForm({
    schema: businessFormSchema,
    defaultValues: toBusinessFormValues(useShop().business),
    onSubmit: (input) => saveSetting({ name: 'updateBusiness', input }),
  });
}
