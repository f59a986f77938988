import { expect, it } from 'vitest';
import { createEmail, requestCode, signIn } from './support/accounts.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

async function setPassword(session, password) {
  const code = await requestCode(server, session.account.email);
  return server.createClient(session.accessToken).put('/auth/password').send({ code, password });
}

function signInWithPassword(email, password) {
  return server.createClient().post('/auth/password').send({ email, password });
}

it('signs in with a password that was set after a code', async () => {
  const session = await signIn(server);
  await setPassword(session, 'şifre-çok-gizli');

  const response = await signInWithPassword(session.account.email, 'şifre-çok-gizli');

  expect(response.body.account).toMatchObject({
    userId: session.account.userId,
    hasPassword: true,
  });
});

it('refuses to set a password without a fresh code', async () => {
  const { accessToken } = await signIn(server);

  const response = await server
    .createClient(accessToken)
    .put('/auth/password')
    .send({ code: '123456', password: 'yeni-parola' });

  expect(response.body.code).toBe('code_expired');
});

it('refuses a password of seven characters', async () => {
  expect((await setPassword(await signIn(server), '1234567')).status).toBe(400);
});

it('answers a wrong password and an unknown email alike', async () => {
  const session = await signIn(server);
  await setPassword(session, 'doğru-parola');

  const knownResponse = await signInWithPassword(session.account.email, 'yanlış-parola');
  const unknownResponse = await signInWithPassword(createEmail(), 'yanlış-parola');

  expect(knownResponse.status).toBe(401);
  expect(unknownResponse.body).toEqual(knownResponse.body);
});

it('ends the earlier sessions when the password changes', async () => {
  const session = await signIn(server);
  await setPassword(session, 'yeni-parola');

  const response = await server
    .createClient()
    .post('/auth/refresh')
    .send({ refreshToken: session.refreshToken });

  expect(response.status).toBe(401);
});
