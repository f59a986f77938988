import { AxiosError, create as createAxios, getAdapter, type AxiosAdapter } from 'axios';
import { getDevApiUrl } from './devApiUrl';

export const STORE_ANSWERS = ['grant', 'transfer', 'refuse'] as const;

interface DevSwitches {
  isOffline: boolean;
  storeAnswer: (typeof STORE_ANSWERS)[number];
}

/** What the developer panel sets. */
export const devSwitches: DevSwitches = { isOffline: false, storeAnswer: 'grant' };

/** Calls the dev server's `/dev` routes, also in offline mode. */
export const devHttp = createAxios({ baseURL: `${getDevApiUrl()}/dev` });

const sendRequest = getAdapter('xhr');

/** The app's transport, which offline mode cuts. */
export const switchableHttpAdapter: AxiosAdapter = (request) =>
  devSwitches.isOffline
    ? Promise.reject(new AxiosError('offline mode is on', AxiosError.ERR_NETWORK, request))
    : sendRequest(request);
