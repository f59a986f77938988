import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { createBankTransferBilling } from '../../src/api/billing';
import { SESSION_KEY } from '../../src/api/sessionStore';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/AppNavigation';
import { dataApi } from '../../src/store/dataApi';
import { restoreSession } from '../../src/store/session.thunks';
import { createAppStore } from '../../src/store/store';
import { createLocalShop } from './localShop';
import { createRecordAccess } from './testClient';
import { createTestNetwork } from './testNetwork';
import { createTestPlatform } from './testPlatform';
import { SERVER_URL } from './testServer';
import './userActions';

const runningStores = [];

function getServices(store) {
  return store.dispatch((_dispatch, _getState, services) => services);
}

async function stopApps() {
  cleanup();
  for (const store of runningStores.splice(0)) {
    await getServices(store).workspace?.close();
    store.dispatch(dataApi.util.resetApiState());
  }
}

afterEach(async () => {
  await stopApps();
  await AsyncStorage.clear();
});

async function startPhone(network, platform, dependencies) {
  const store = createAppStore({
    apiUrl: SERVER_URL,
    platform,
    createBilling: createBankTransferBilling,
    httpAdapter: network.httpAdapter,
    ...dependencies,
  });
  runningStores.push(store);
  await store.dispatch(restoreSession());
  return {
    ...createRecordAccess(() => getServices(store).workspace),
    network,
    platform,
    store,
    /** Ends the app, and returns the phone with the app's storage as it was left. */
    restartApp: async () => {
      await stopApps();
      return startPhone(network, platform, dependencies);
    },
  };
}

/** Returns a phone that reaches the test server: signed out, or synced as `session`. */
export async function createOnlinePhone(session?, dependencies = {}) {
  const network = createTestNetwork();
  const platform = createTestPlatform(network);
  if (session) await platform.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  const phone = await startPhone(network, platform, dependencies);
  if (session) await phone.syncNow();
  return phone;
}

/** Returns a phone that is signed in to a new shop and reaches no server. */
export async function createOfflinePhone(shopOptions = {}, dependencies = {}) {
  const network = createTestNetwork({ isOnline: false });
  const platform = createTestPlatform(network);
  const session = await createLocalShop(platform.sqlite, shopOptions);
  await platform.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  return startPhone(network, platform, dependencies);
}

/** Renders the whole app on `phone`, and opens the route `routeName` if one is given. */
export async function renderApp(phone, routeName?, params?) {
  render(<App store={phone.store} />);
  await screen.findAllByRole('heading');
  if (routeName) await act(async () => navigationRef.navigate(routeName, params));
}
