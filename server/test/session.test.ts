import { expect, it } from 'vitest';
import { signIn } from './support/accounts.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

function refreshSession({ refreshToken }) {
  return server.createClient().post('/auth/refresh').send({ refreshToken });
}

it('accepts a refresh token again when its response was lost', async () => {
  const session = await signIn(server);
  await refreshSession(session);

  expect((await refreshSession(session)).status).toBe(200);
});

it('refuses a refresh token once its successor has been used', async () => {
  const session = await signIn(server);
  const successor = await refreshSession(session);
  await refreshSession(successor.body);

  expect((await refreshSession(session)).status).toBe(401);
});

it('refuses a refresh token after sign-out', async () => {
  const session = await signIn(server);
  await server.createClient().post('/auth/sign-out').send({ refreshToken: session.refreshToken });

  expect((await refreshSession(session)).status).toBe(401);
});

it.each([undefined, 'not-a-token'])('refuses a data call with the token %s', async (token) => {
  expect((await server.createClient(token).get('/sync/pull')).status).toBe(401);
});

it('refuses a data call before the setup', async () => {
  const { accessToken } = await signIn(server);

  expect((await server.createClient(accessToken).get('/sync/pull')).body.code).toBe(
    'setup_required',
  );
});

it('answers the health check with no token', async () => {
  expect((await server.createClient().get('/health')).body).toEqual({ status: 'ok' });
});
