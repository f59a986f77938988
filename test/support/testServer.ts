import { create as createAxios } from 'axios';

export const SERVER_URL = process.env.TEST_SERVER_URL ?? 'http://127.0.0.1:1';

/** Calls the test server with no session, as for its `/dev` routes. */
export const serverHttp = createAxios({ baseURL: SERVER_URL, adapter: 'http' });

/** Creates a shop on the server, and returns the sessions of its `owner` and `technician`. */
export async function createServerShop(options = {}) {
  return (await serverHttp.post('/dev/shops', options)).data;
}

export async function readMailedCode(recipient) {
  const { data } = await serverHttp.get('/dev/mail', { params: { recipient } });
  return data.text.match(/\d{6}/)[0];
}
