import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { createExpoAdapters } from '../src/platform/expo/createExpoAdapters';
import { registerApp } from '../src/registerApp';
import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { getDevApiUrl } from './devApiUrl';
import { DeveloperPanel } from './DeveloperPanel';
import { switchableHttpAdapter } from './devSwitches';
import { createFakeBilling } from './fakeBilling';

const apiUrl = getDevApiUrl();
const standIns = Platform.OS === 'web' ? createBrowserStandIns() : {};

registerApp({
  apiUrl,
  platform: { ...createExpoAdapters(apiUrl), ...standIns },
  createBilling: createFakeBilling,
  httpAdapter: switchableHttpAdapter,
  extraSettings: <DeveloperPanel />,
});
