import { create as createAxios } from 'axios';
import { addWorkOrderLine, createSale, payWorkOrder } from '../../packages/domain/test/builders';
import { createActionTargets } from '../../packages/domain/test/moneyActions';
import { sendOverHttp } from '../support/testServer';
import { CHECK_BY_GUARANTEE, listRejections } from './checks';
import { runWithDeviceClock } from './deviceClock';
import { SimulatedPhone } from './simulatedPhone';
import { generateSteps, PHONE_NAMES, runStep } from './steps';

const MAX_SYNC_ROUND_COUNT = 10;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Returns a session for each phone. The shop has no integrator key, so that no background job
 * issues a draft at a time that the seed does not fix, and its plan outlasts a clock a year ahead.
 */
async function createSessions(serverUrl) {
  const http = createAxios({ baseURL: serverUrl, adapter: sendOverHttp, proxy: false });
  const { data: shop } = await http.post('/dev/shops', { hasIntegratorKey: false });
  const { businessId } = shop.owner.account.membership;
  const { data: secondTechnician } = await http.post(`/dev/shops/${businessId}/technicians`);
  await http.put('/dev/entitlement', { businessId, status: 'active', monthCount: 24 });
  return [shop.owner, shop.technician, secondTechnician];
}

/** Gives every phone the same few records, a paid order and a sale among them, to conflict over. */
async function setUpPhones([ownerPhone, ...otherPhones], [ownerSession, ...otherSessions]) {
  await ownerPhone.signIn(ownerSession);
  await createActionTargets(ownerPhone);
  const [workOrder] = await ownerPhone.listRecords('workOrders');
  const { gross } = await addWorkOrderLine(ownerPhone, workOrder);
  await payWorkOrder(ownerPhone, workOrder, gross);
  await createSale(ownerPhone);
  await ownerPhone.syncNow();
  for (const [index, phone] of otherPhones.entries()) await phone.signIn(otherSessions[index]);
}

/** Syncs every phone with no fault, and returns the server's records, which fit in one page. */
async function convergePhones(phones) {
  for (const phone of phones) {
    await phone.syncNow();
    await phone.network.sendDelayedRequests();
  }
  const [{ api, network }] = phones;
  // The invoice job can mark a draft at any moment, and the phones then have to pull again.
  for (let round = 1; round <= MAX_SYNC_ROUND_COUNT; round += 1) {
    network.connect();
    const { cursor, changes } = await api.request('get', '/sync/pull', { query: { since: '' } });
    for (const phone of phones) {
      if ((await phone.getCursor()) !== cursor) await phone.syncNow();
    }
    const phoneCursors = await Promise.all(phones.map((phone) => phone.getCursor()));
    if (phoneCursors.every((phoneCursor) => phoneCursor === cursor)) return changes;
  }
  throw new Error(`a phone lacks the server's cursor after ${MAX_SYNC_ROUND_COUNT} syncs`);
}

/** Numbers the ids in the order of their first use, so that one seed always prints one text. */
function formatHistory(logLines) {
  const ids = [];
  return logLines.join('\n').replace(UUID_PATTERN, (id) => {
    if (!ids.includes(id)) ids.push(id);
    return `#${ids.indexOf(id) + 1}`;
  });
}

async function checkGuarantees(records, phones) {
  for (const [guarantee, checkGuarantee] of Object.entries(CHECK_BY_GUARANTEE)) {
    try {
      await checkGuarantee(records, phones);
    } catch (cause) {
      throw new Error(`violated "${guarantee}": ${cause.message}`, { cause });
    }
  }
}

/** Runs the history of `seed` in a new shop. A violation throws with the seed and the history. */
export async function runHistory(serverUrl, seed) {
  const logLines = [];
  const phones = PHONE_NAMES.map(
    (name) => new SimulatedPhone(serverUrl, (text) => logLines.push(`${name}: ${text}`)),
  );
  try {
    const sessions = await createSessions(serverUrl);
    await runWithDeviceClock(0, () => setUpPhones(phones, sessions));
    for (const step of generateSteps(seed)) await runStep(phones[step.phoneIndex], step);
    const history = formatHistory(logLines);

    const records = await runWithDeviceClock(0, () => convergePhones(phones));
    await checkGuarantees(records, phones);
    return {
      history,
      savedNames: phones.flatMap((phone) => phone.savedDrafts).map(({ name }) => name),
      rejections: phones
        .flatMap(listRejections)
        .map(({ name, errorCode }) => `${name}: ${errorCode}`),
      flagKinds: records.flags.map(({ kind }) => kind).toSorted(),
    };
  } catch (cause) {
    const lines = [
      formatHistory(logLines),
      `Seed ${seed} failed: ${cause.message}`,
      `Repeat it with: npm run simulate -- --seed ${seed} --runs 1`,
    ];
    throw new Error(lines.join('\n\n'), { cause });
  } finally {
    for (const phone of phones) phone.close();
  }
}
