import type { Schemas } from '../../api/types';
import { useAction, useToast } from '../../components/feedback';
import { t } from '../../i18n';
import { dataApi } from '../../store/dataApi';
import { useAppDispatch, useRequestSync, useServices } from '../../store/hooks';

interface PlanPurchase {
  buyPlan: (planId: string) => void;
  isBuying: boolean;
  restorePurchase: () => void;
  isRestoring: boolean;
}

/** The entitlement itself arrives by sync, so a store that fails or refuses changes nothing. */
export function usePlanPurchase(): PlanPurchase {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const requestSync = useRequestSync();
  const showToast = useToast();

  async function showResult({ status, pendingOrder }: Schemas['Entitlement']): Promise<void> {
    dispatch(dataApi.util.invalidateTags(['businesses']));
    await requestSync();
    if (pendingOrder) showToast(t('subscription.results.pending'));
    else if (status === 'active') showToast(t('subscription.results.active'));
    else showToast(t('subscription.results.none'), 'error');
  }

  const [buyPlan, isBuying] = useAction(async (planId: string) =>
    showResult(await billing.purchase(planId)),
  );
  const [restorePurchase, isRestoring] = useAction(async () => showResult(await billing.restore()));
  return { buyPlan, isBuying, restorePurchase, isRestoring };
}
