import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { createBusiness } from '../../store/account.thunks';
import { useAppDispatch } from '../../store/hooks';
import { setupFormSchema, toBusinessFormValues, type SetupFormValues } from './businessForm.model';

export function useSetupForm(): ValidatedForm<SetupFormValues> {
  const dispatch = useAppDispatch();
  return useValidatedForm({
    schema: setupFormSchema,
    defaultValues: { ...toBusinessFormValues({}), ownerName: '', invoicePrefix: '' },
    onSubmit: (details) => dispatch(createBusiness(details)),
  });
}
