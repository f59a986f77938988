import { useAction, useConfirmation } from '../../components/feedback';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';
import { useSyncView } from '../sync/useSyncView';

/** Returns the function that signs out, after a warning if changes are still waiting. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirmation();
  const { queueLength } = useSyncView();
  const [confirmSignOut] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title:
        queueLength > 0
          ? t('settings.signOut.unsentTitle', { queueLength })
          : t('settings.signOut.title'),
      message: t(queueLength > 0 ? 'settings.signOut.unsentMessage' : 'settings.signOut.message'),
      confirmLabel: t('settings.signOut.confirm'),
    });
    if (isConfirmed) await dispatch(signOut());
  });
  return confirmSignOut;
}
