import { AxiosError } from 'axios';
import { sendOverHttp } from './testServer';

/** One phone's connection to the test server. */
export function createTestNetwork({ isOnline = true } = {}) {
  const reconnectionListeners = new Set<() => void>();
  const network = {
    isOnline,
    /** Replace it to drop, delay or answer requests. */
    handleRequest: (request, sendRequest) => sendRequest(request),
    httpAdapter: async (request) => {
      if (!network.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
      return network.handleRequest(request, sendOverHttp);
    },
    subscribeToReconnection: (listener) => {
      reconnectionListeners.add(listener);
      return () => reconnectionListeners.delete(listener);
    },
    disconnect: () => {
      network.isOnline = false;
    },
    reconnect: () => {
      network.isOnline = true;
      for (const listener of reconnectionListeners) listener();
    },
  };
  return network;
}
