import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createEmail, requestCode, signIn } from './support/accounts.js';
import { setUpServer } from './support/testServer.js';

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

describe('sign-in by code', () => {
  const server = setUpServer();
  const verifyCode = (email, code) =>
    server.createClient().post('/auth/code/verify').send({ email, code });
  const postCodeRequest = (body) => server.createClient().post('/auth/code/request').send(body);

  it('creates an account with no business on the first sign-in', async () => {
    const session = await signIn(server, 'yeni@example.test');

    expect(session.account).toMatchObject({ email: 'yeni@example.test', membership: null });
  });

  it('ignores the case of an email and the spaces around it', async () => {
    const { account } = await signIn(server, 'usta@example.test');
    const code = await requestCode(server, 'usta@example.test');

    const response = await verifyCode(' Usta@Example.TEST ', code);

    expect(response.body.account.userId).toBe(account.userId);
  });

  it('refuses a wrong code', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    const response = await verifyCode(email, getWrongCode(code));

    expect(response).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
  });

  it('accepts the right code after four wrong attempts', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await Promise.all([1, 2, 3, 4].map(() => verifyCode(email, getWrongCode(code))));

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('locks a code after five wrong attempts', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await Promise.all([1, 2, 3, 4, 5].map(() => verifyCode(email, getWrongCode(code))));

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('accepts a code once, also when two requests race', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('refuses a code after ten minutes', async () => {
    const email = createEmail();
    const code = await requestCode(server, email);
    await server.executeSql(
      sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
    );

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('stores only a hash of the code', async () => {
    const email = createEmail();
    await requestCode(server, email);

    const [row] = await server.executeSql(sql`select * from sign_in_codes where email = ${email}`);

    expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('writes the mail in the requested language', async () => {
    const email = createEmail();

    await postCodeRequest({ email, language: 'en' });

    expect(server.findLatestMail(email).subject).toMatch(/^Your Tezgah verification code: \d{6}$/);
  });

  it('refuses the sixth code for one email', async () => {
    const email = createEmail();
    await Promise.all([1, 2, 3, 4, 5].map(() => postCodeRequest({ email })));

    expect((await postCodeRequest({ email })).status).toBe(429);
  });
});

describe('the limit by address', () => {
  const server = setUpServer({ SIGN_IN_LIMIT_PER_ADDRESS: '2' });

  it('refuses further requests whatever their email', async () => {
    await requestCode(server, createEmail());
    await requestCode(server, createEmail());

    const response = await server
      .createClient()
      .post('/auth/code/request')
      .send({ email: createEmail() });

    expect(response.body.code).toBe('rate_limited');
  });
});
