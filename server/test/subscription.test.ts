import { differenceInCalendarMonths } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { Database } from '../src/database/database.js';
import { confirmOrder } from '../src/subscription/confirmOrder.js';
import { createCustomerInput, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

async function getEntitlement(member) {
  return (await member.http.get('/subscription').expect(200)).body;
}

async function openOrder(owner, planId = '12-month') {
  return (await owner.http.post('/subscription/orders').send({ planId }).expect(201)).body
    .pendingOrder;
}

describe('a server that sells plans', () => {
  const server = setUpServer({
    SUBSCRIPTION_PLANS: '1:49900, 12:499000',
    BANK_ACCOUNT_HOLDER: 'Örnek Yazılım A.Ş.',
    BANK_IBAN: 'TR00 0000 0000 0000 0000 0000 00',
  });
  const confirmReference = (reference) => confirmOrder(server.getProvider(Database).orm, reference);

  it('answers a purchase with the details of the bank transfer', async () => {
    const { owner } = await createShop(server);

    expect(await openOrder(owner)).toEqual({
      reference: expect.stringMatching(/^TZG\d{10}$/),
      monthCount: 12,
      price: 499_000,
      accountHolder: 'Örnek Yazılım A.Ş.',
      iban: 'TR000000000000000000000000',
    });
  });

  it('grants nothing until the order is confirmed', async () => {
    const { owner } = await createShop(server, { trialAgeDays: 91 });

    await openOrder(owner);

    expect((await getEntitlement(owner)).status).toBe('expired');
  });

  it('keeps the reference when the same plan is chosen again', async () => {
    const { owner } = await createShop(server);
    const { reference } = await openOrder(owner);
    await openOrder(owner, '1-month');

    expect((await openOrder(owner)).reference).toBe(reference);
  });

  it('lets the whole business write again once the order is confirmed', async () => {
    const { owner, technician } = await createShop(server, { trialAgeDays: 91 });

    await confirmReference((await openOrder(owner)).reference);

    expect((await technician.pushMutation('createCustomer', createCustomerInput())).status).toBe(
      200,
    );
  });

  it('adds the paid months to the rest of the trial', async () => {
    const { owner } = await createShop(server);
    const trial = await getEntitlement(owner);

    const { subscriptionEnd } = await confirmReference((await openOrder(owner)).reference);

    expect(differenceInCalendarMonths(subscriptionEnd, trial.endsAt)).toBe(12);
  });

  it('confirms a reference as a bank statement spells it', async () => {
    const { owner } = await createShop(server);
    const { reference } = await openOrder(owner);

    await confirmReference(reference.replace('TZG', 'tzg '));

    expect(await getEntitlement(owner)).toEqual({ status: 'active', endsAt: expect.any(String) });
  });

  it('confirms an order only once', async () => {
    const { owner } = await createShop(server);
    const { reference } = await openOrder(owner);
    await confirmReference(reference);

    await expect(confirmReference(reference)).rejects.toThrow('has no pending order');
  });

  it('ignores entitlement dates that a phone sends', async () => {
    const { owner } = await createShop(server);
    const trial = await getEntitlement(owner);
    const futureInstant = '2099-01-01T00:00:00.000Z';

    await owner.pushMutation('updateBusiness', {
      trialStart: futureInstant,
      subscriptionEnd: futureInstant,
    });

    expect(await getEntitlement(owner)).toEqual(trial);
  });
});

describe('a server with no plans', () => {
  const server = setUpServer({ SUBSCRIPTION_PLANS: '' });

  it('says that billing is not configured', async () => {
    const { owner } = await createShop(server);

    expect((await owner.http.get('/subscription/plans')).body.code).toBe('billing_not_configured');
  });
});
