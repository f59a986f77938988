import { AxiosError } from 'axios';
import { sendOverHttp } from '../support/testServer';
import { getStepInstant } from './deviceClock';

function createTimeoutError(request) {
  return new AxiosError('timeout', AxiosError.ETIMEDOUT, request);
}

function createProxyError(request, status) {
  return new AxiosError(`status ${status}`, undefined, request, {}, { status, data: '' });
}

const HANDLER_BY_FAULT = {
  none: (request, network) => network.sendRequest(request),
  droppedRequest: (request) => Promise.reject(createTimeoutError(request)),
  status429: (request) => Promise.reject(createProxyError(request, 429)),
  status503: (request) => Promise.reject(createProxyError(request, 503)),
  status401: (request, network) =>
    network.sendRequest({
      ...request,
      headers: request.headers.concat({ Authorization: 'Bearer expired' }),
    }),
  droppedReply: async (request, network) => {
    await network.sendRequest(request);
    throw createTimeoutError(request);
  },
  status502AfterCommit: async (request, network) => {
    await network.sendRequest(request);
    throw createProxyError(request, 502);
  },
  duplicate: async (request, network) => {
    const [response] = await Promise.all([
      network.sendRequest(request),
      network.sendRequest(request),
    ]);
    return response;
  },
  delayedRequest: (request, network) => {
    network.delayedRequests.push(request);
    return Promise.reject(createTimeoutError(request));
  },
};

export const FAULT_KINDS = Object.keys(HANDLER_BY_FAULT);

/** One phone's connection. It records the server's answers, also those that the phone never gets. */
export class FaultyNetwork {
  delayedRequests = [];
  /** By mutation id, in the order of first arrival: `{ mutation, results }`. */
  pushesById = new Map();
  serverErrors = [];
  private isOnline = false;
  private faults = [];
  private stalledRequests = [];

  constructor(private readonly log) {}

  /** Each later request takes the next of the `faults`: `{ kind?, beforeReply? }`. */
  connect(faults = []) {
    this.isOnline = true;
    this.faults = [...faults];
    for (const { request, reject } of this.stalledRequests.splice(0)) {
      reject(createTimeoutError(request));
    }
  }

  disconnect() {
    this.isOnline = false;
  }

  async handleRequest(request) {
    if (!this.isOnline) return this.stallRequest(request);
    const { kind = 'none', beforeReply } = this.faults.shift() ?? {};
    this.log(`${request.url}, fault: ${String(kind)}`);
    const response = await HANDLER_BY_FAULT[kind](request, this);
    await beforeReply?.();
    return response;
  }

  async sendRequest(request) {
    try {
      const response = await sendOverHttp({ ...request, proxy: false });
      const body = JSON.parse(response.data);
      if (request.url === '/sync/push') this.recordPush(JSON.parse(request.data), body);
      if (request.url === '/sync/pull') body.serverTime = getStepInstant();
      return { ...response, data: body };
    } catch (error) {
      if (error.response?.status !== 401)
        this.serverErrors.push(`${request.url}: ${error.message}`);
      throw error;
    }
  }

  /** Their sender gave up long ago, so nobody reads the replies. */
  async sendDelayedRequests() {
    for (const request of this.delayedRequests.splice(0)) {
      this.log(`the delayed ${request.url} arrives`);
      await Promise.allSettled([this.sendRequest(request)]);
    }
  }

  /** With no signal, a request hangs. It times out when the phone connects again. */
  private stallRequest(request) {
    return new Promise((_resolve, reject) => this.stalledRequests.push({ request, reject }));
  }

  private recordPush({ mutations }, { results }) {
    for (const mutation of mutations) {
      const push = this.pushesById.get(mutation.id) ?? { mutation, results: [] };
      push.results.push(results.find(({ id }) => id === mutation.id));
      this.pushesById.set(mutation.id, push);
    }
  }
}
