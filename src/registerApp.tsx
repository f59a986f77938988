import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { AppDependencies } from './store/services';
import { createAppStore } from './store/store';

export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  const store = createAppStore(dependencies);
  registerRootComponent(() => <App store={store} />);
}
