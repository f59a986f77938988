import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export async function requestCode(server, email) {
  await server.createClient().post('/auth/code/request').send({ email }).expect(204);
  return server.findLatestMail(email).text.match(/\d{6}/)[0];
}

/** Signs in by emailed code and returns the session. */
export async function signIn(server, email = createEmail()) {
  const code = await requestCode(server, email);
  const response = await server
    .createClient()
    .post('/auth/code/verify')
    .send({ email, code })
    .expect(200);
  return response.body;
}
