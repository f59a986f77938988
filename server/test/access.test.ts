import { DAY_MS, hasPermission, MUTATIONS } from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOpenApiDocument } from '../dev/openApi.js';
import { IDLE_WORKERS } from './support/invoices.js';
import { createSampleInputs } from './support/sampleInputs.js';
import { createCustomerInput, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer(IDLE_WORKERS);

const routes = Object.entries((await createOpenApiDocument()).paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method,
    path,
    rule: operation['x-access'],
  })),
);
const signedInRoutes = routes.filter(({ rule }) => rule && rule !== 'public');
const memberRoutes = signedInRoutes.filter(({ rule }) => rule !== 'user');
const ownerRoutes = memberRoutes.filter(({ rule }) => !hasPermission({ role: 'technician' }, rule));

const mutationNames = Object.keys(MUTATIONS);
const ownerMutationNames = mutationNames.filter(
  (name) => !hasPermission({ role: 'technician' }, MUTATIONS[name].permission),
);

async function getErrorCode(http, { method, path }) {
  return (await http[method](path.replace(/\{\w+\}/g, createId()))).body.code;
}

describe('a route', () => {
  let shop;
  let deactivatedMember;

  beforeAll(async () => {
    shop = await createShop(server);
    const { owner, technician } = await createShop(server);
    await owner.http.patch(`/staff/members/${technician.memberId}`).send({ active: false });
    deactivatedMember = technician;
  });

  it('declares who may call it', () => {
    expect(routes.filter(({ rule }) => !rule)).toEqual([]);
  });

  it.each(signedInRoutes)('refuses a caller with no token: $method $path', async (route) => {
    expect(await getErrorCode(server.createClient(), route)).toBe('unauthorized');
  });

  it.each(memberRoutes)('refuses a deactivated member: $method $path', async (route) => {
    expect(await getErrorCode(deactivatedMember.http, route)).toBe('member_inactive');
  });

  it.each(ownerRoutes)('refuses a technician: $method $path', async (route) => {
    expect(await getErrorCode(shop.technician.http, route)).toBe('forbidden');
  });
});

describe('a mutation', () => {
  const inputs = createSampleInputs();
  let shop;
  let expiredShop;

  beforeAll(async () => {
    shop = await createShop(server);
    expiredShop = await createShop(server, { trialAgeDays: 91 });
  });

  it('declares a permission that the owner has', () => {
    expect(
      mutationNames.filter((name) => !hasPermission({ role: 'owner' }, MUTATIONS[name].permission)),
    ).toEqual([]);
  });

  it('is reserved for the owner if it deletes a customer or changes a setting', () => {
    expect(ownerMutationNames.toSorted()).toEqual([
      'createCashCategory',
      'deleteCashCategory',
      'deleteCustomer',
      'resolveFlag',
      'updateBusiness',
    ]);
  });

  it.each(ownerMutationNames)('is refused for a technician: %s', async (name) => {
    expect((await shop.technician.pushMutation(name, inputs[name])).error.code).toBe('forbidden');
  });

  it.each(mutationNames)('is refused when dated after expiry: %s', async (name) => {
    expect((await expiredShop.owner.pushMutation(name, inputs[name])).error.code).toBe('read_only');
  });

  it('is accepted after expiry when it was saved before', async () => {
    const occurredAt = new Date(Date.now() - 2 * DAY_MS).toISOString();

    const result = await expiredShop.owner.pushMutation(
      'createCustomer',
      createCustomerInput(),
      occurredAt,
    );

    expect(result.status).toBe(200);
  });

  it('changes nothing of the business whose ids another business sends', async () => {
    const { owner } = await createShop(server);

    for (const [name, input] of Object.entries(inputs)) {
      const changesBefore = await owner.pullChanges();
      await shop.owner.pushMutation(name, input);
      expect(await owner.pullChanges()).toEqual(changesBefore);
      await owner.pushMutation(name, input);
    }
  });
});
