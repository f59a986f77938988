import type { MutationDraft } from '@tezgah/domain';
import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Schemas } from '../api/types';
import type { SaveEffect } from '../sync/saveMutations';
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

/** Adds an effect to every save of the forms inside it. */
export const SaveEffectContext = createContext<SaveEffect | undefined>(undefined);

/** Returns the function that saves changes: all of its `drafts`, or none if one is refused. */
export function useSaveMutations(): (...drafts: MutationDraft[]) => Promise<void> {
  const services = useServices();
  const runEffect = use(SaveEffectContext);
  return (...drafts) => requireWorkspace(services).saveMutations(drafts, [], runEffect);
}

/** Returns the function that syncs now, as pull-to-refresh does. */
export function useRequestSync(): () => Promise<void> {
  const services = useServices();
  return () => requireWorkspace(services).scheduler.requestSync();
}
