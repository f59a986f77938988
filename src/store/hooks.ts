import type { MutationDraft } from '@tezgah/domain';
import { useDispatch, useSelector } from 'react-redux';
import type { Schemas } from '../api/types';
import { requireWorkspace, type Services } from './services';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns the signed-in account, also before it has a business. */
export function useAccount(): Schemas['Account'] | undefined {
  return useAppSelector(({ session }) => ('account' in session ? session.account : undefined));
}

/** Returns the store's services, for a call whose result no screen caches. */
export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}

/** Returns the function that saves changes: all of its `drafts`, or none if one is refused. */
export function useSaveMutations(): (...drafts: MutationDraft[]) => Promise<void> {
  const services = useServices();
  return (...drafts) => requireWorkspace(services).saveMutations(drafts);
}

/** Returns the function that syncs now, as pull-to-refresh does. */
export function useRequestSync(): () => Promise<void> {
  const services = useServices();
  return () => requireWorkspace(services).scheduler.requestSync();
}
