import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { deleteAccount } from '../../../store/account.thunks';
import { useAppDispatch } from '../../../store/hooks';
import { CODE_ERROR_FIELDS, codeFormSchema } from '../../auth/signIn.model';

export function useAccountDeletionForm(): ValidatedForm<{ code: string }> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useValidatedForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    fieldByErrorCode: CODE_ERROR_FIELDS,
    onSubmit: async ({ code }) => {
      await dispatch(deleteAccount(code));
      showToast(t('settings.deletion.done'));
    },
  });
}
