import { createBankTransferBilling } from './src/api/billing';
import { getApiUrl } from './src/config/apiUrl';
import { createExpoAdapters } from './src/platform/expo/createExpoAdapters';
import { registerApp } from './src/registerApp';

const apiUrl = getApiUrl();

registerApp({
  apiUrl,
  platform: createExpoAdapters(apiUrl),
  createBilling: createBankTransferBilling,
});
