import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createEmail, signIn } from './support/accounts.js';
import { createMemberClient, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

function postInvitation(owner, email) {
  return owner.http.post('/staff/invitations').send({ email, name: 'Deniz Er' });
}

async function getStaff(owner) {
  return (await owner.http.get('/staff').expect(200)).body;
}

async function createInvitation() {
  const { owner } = await createShop(server);
  const email = createEmail();
  await postInvitation(owner, email);
  const [{ id }] = (await getStaff(owner)).invitations;
  return { owner, email, id };
}

function acceptInvitation({ accessToken }, id) {
  return server.createClient(accessToken).post(`/invitations/${id}/accept`);
}

function setActive(owner, { memberId }, active) {
  return owner.http.patch(`/staff/members/${memberId}`).send({ active });
}

describe('an invitation', () => {
  it('is mailed with the name of the shop', async () => {
    const { email } = await createInvitation();

    expect(server.findLatestMail(email).subject).toBe('Usta Teknik sizi Tezgah’a davet ediyor');
  });

  it('is listed for the invitee after sign-in', async () => {
    const { email, id } = await createInvitation();
    const { accessToken } = await signIn(server, email);

    const response = await server.createClient(accessToken).get('/invitations');

    expect(response.body).toEqual([{ id, businessName: 'Usta Teknik' }]);
  });

  it('makes the invitee a technician who can pull the shop', async () => {
    const { email, id } = await createInvitation();
    const session = await signIn(server, email);

    await acceptInvitation(session, id);

    const { members } = await createMemberClient(server, session).pullChanges();
    expect(members).toContainEqual(
      expect.objectContaining({ name: 'Deniz Er', role: 'technician' }),
    );
  });

  it('stays one invitation when it is sent again', async () => {
    const { owner, email, id } = await createInvitation();

    await postInvitation(owner, email);

    expect((await getStaff(owner)).invitations).toMatchObject([{ id }]);
  });

  it('cannot be accepted under another email', async () => {
    const { id } = await createInvitation();

    expect((await acceptInvitation(await signIn(server), id)).body.code).toBe(
      'invitation_not_found',
    );
  });

  it('cannot be accepted after it is revoked', async () => {
    const { owner, email, id } = await createInvitation();
    await owner.http.delete(`/staff/invitations/${id}`);

    expect((await acceptInvitation(await signIn(server, email), id)).status).toBe(404);
  });

  it('cannot be accepted after 14 days', async () => {
    const { email, id } = await createInvitation();
    await server.executeSql(
      sql`update invitations set expires_at = expires_at - interval '14 days 1 hour'`,
    );

    expect((await acceptInvitation(await signIn(server, email), id)).status).toBe(404);
  });

  it('cannot be accepted by a member of another business', async () => {
    const { owner } = await createShop(server);
    const { technician } = await createShop(server);
    await postInvitation(owner, technician.session.account.email);
    const [{ id }] = (await getStaff(owner)).invitations;

    expect((await acceptInvitation(technician.session, id)).body.code).toBe('already_member');
  });

  it('cannot be revoked by another business', async () => {
    const { id } = await createInvitation();
    const { owner: otherOwner } = await createShop(server);

    expect((await otherOwner.http.delete(`/staff/invitations/${id}`)).status).toBe(404);
  });

  it('cannot be sent after the trial', async () => {
    const { owner } = await createShop(server, { trialAgeDays: 91 });

    expect((await postInvitation(owner, createEmail())).body.code).toBe('read_only');
  });
});

describe('a member', () => {
  it('has a last sync time once they have pulled', async () => {
    const { owner, technician } = await createShop(server);

    await technician.pullPage();

    expect((await getStaff(owner)).members).toMatchObject([
      { role: 'owner', lastSyncedAt: null },
      { role: 'technician', lastSyncedAt: expect.any(String) },
    ]);
  });

  it('keeps their name in the records when deactivated', async () => {
    const { owner, technician } = await createShop(server);

    await setActive(owner, technician, false);

    expect((await owner.pullChanges()).members).toContainEqual(
      expect.objectContaining({ name: 'Can Aydın', active: false }),
    );
  });

  it('can pull again when reactivated', async () => {
    const { owner, technician } = await createShop(server);
    await setActive(owner, technician, false);

    await setActive(owner, technician, true);

    expect((await technician.http.get('/sync/pull')).status).toBe(200);
  });

  it('cannot be reactivated after the trial', async () => {
    const { owner, technician } = await createShop(server, { trialAgeDays: 91 });
    await setActive(owner, technician, false).expect(204);

    expect((await setActive(owner, technician, true)).body.code).toBe('read_only');
  });

  it('cannot be deactivated by another business', async () => {
    const { technician } = await createShop(server);
    const { owner: otherOwner } = await createShop(server);

    expect((await setActive(otherOwner, technician, false)).status).toBe(404);
  });

  it('cannot be deactivated if they are the owner', async () => {
    const { owner } = await createShop(server);

    expect((await setActive(owner, owner, false)).status).toBe(403);
  });
});
