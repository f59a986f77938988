import {
  combineSlices,
  configureStore,
  type Action,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { ApiClient } from '../api/apiClient';
import { SessionStore } from '../api/sessionStore';
import { dataApi } from './dataApi';
import type { AppDependencies, Services } from './services';
import { sessionSlice } from './session.slice';
import { endSession } from './session.thunks';
import { settingsSlice } from './settings.slice';
import { syncSlice } from './sync.slice';

const rootReducer = combineSlices(sessionSlice, settingsSlice, syncSlice, dataApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, Action>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, Action>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: AppDependencies): AppStore {
  const sessionStore = new SessionStore(dependencies.platform.secureStorage);
  const api = new ApiClient({
    ...dependencies,
    sessionStore,
    onSessionExpired: () => void store.dispatch(endSession({ hasExpired: true })),
  });
  const services: Services = {
    ...dependencies,
    api,
    billing: dependencies.createBilling(api),
    sessionStore,
    workspace: null,
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every cached page on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(dataApi.middleware),
  });
  return store;
}
