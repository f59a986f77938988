import { Agent } from 'node:http';
import { create as createAxios, getAdapter } from 'axios';

export const SERVER_URL = process.env.TEST_SERVER_URL ?? 'http://127.0.0.1:1';

/** Opens a new connection, because the server closes an idle one while Jest is loading modules. */
export function sendOverHttp(request) {
  return getAdapter('http')({ ...request, httpAgent: new Agent() });
}

/** Calls the test server with no session, as for its `/dev` routes. */
export const serverHttp = createAxios({ baseURL: SERVER_URL, adapter: sendOverHttp });

/** Creates a shop on the server, and returns the sessions of its `owner` and `technician`. */
export async function createServerShop(options = {}) {
  return (await serverHttp.post('/dev/shops', options)).data;
}

export async function readMailedCode(recipient) {
  const { data } = await serverHttp.get('/dev/mail', { params: { recipient } });
  return data.text.match(/\d{6}/)[0];
}
