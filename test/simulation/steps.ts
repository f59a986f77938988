import { setImmediate } from 'node:timers/promises';
import { DAY_MS, DomainError } from '@tezgah/domain';
import * as fc from 'fast-check';
import { createActionArbitrary, performAction } from '../../packages/domain/test/moneyActions';
import { ACTIONS } from './actions';
import { runWithDeviceClock } from './deviceClock';
import { FAULT_KINDS } from './faultyNetwork';

export const PHONE_NAMES = ['owner', 'technician 1', 'technician 2'];

const STEP_COUNT = 40;
/** About as many SQL statements as a sync runs. */
const MAX_CRASH_STATEMENT_COUNT = 40;

const actionArbitrary = createActionArbitrary(ACTIONS);

/** With an `action`, the user saves while the request is under way. */
const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom(...FAULT_KINDS) }) },
  { weight: 1, arbitrary: fc.record({ action: actionArbitrary }) },
);

/** The phone refuses what its own records or its user's role forbid, and then saves nothing. */
async function logRefusal(phone, pendingSave) {
  try {
    await pendingSave;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    phone.log(`refused on the phone with ${error.code}`);
  }
}

function saveAction(phone, { action }) {
  return logRefusal(phone, performAction(phone, ACTIONS, action));
}

function syncWithFaults(phone, { faults }) {
  return phone.syncNow(
    faults.map((fault) => (fault.action ? { beforeReply: () => saveAction(phone, fault) } : fault)),
  );
}

async function dismissRejection(phone, { shouldRetry }) {
  const [entry] = await phone.listOutbox('rejected');
  if (!entry) return;
  if (shouldRetry) await logRefusal(phone, phone.retryMutation(entry.mutation));
  else await phone.discardMutation(entry.mutation);
}

function setClock(phone, { dayCount }) {
  phone.log(`the clock is now wrong by ${dayCount} days`);
  phone.clockErrorMs = dayCount * DAY_MS;
}

const STEP_DEFINITIONS = [
  { weight: 30, perform: saveAction, fields: { action: actionArbitrary } },
  {
    weight: 6,
    perform: syncWithFaults,
    fields: { faults: fc.array(faultArbitrary, { maxLength: 3 }) },
  },
  { weight: 1, perform: (phone) => phone.network.sendDelayedRequests() },
  { weight: 2, perform: dismissRejection, fields: { shouldRetry: fc.boolean() } },
  { weight: 1, perform: setClock, fields: { dayCount: fc.constantFrom(-365, 0, 365) } },
];

const commonFields = {
  phoneIndex: fc.nat(PHONE_NAMES.length - 1),
  /** Null if the app survives the step. */
  crashStatementCount: fc.oneof(
    { weight: 9, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(MAX_CRASH_STATEMENT_COUNT) },
  ),
};

const stepArbitrary = fc.oneof(
  ...STEP_DEFINITIONS.map(({ weight, perform, fields }) => ({
    weight,
    arbitrary: fc.record({ ...commonFields, ...fields, perform: fc.constant(perform) }),
  })),
);

export function generateSteps(seed) {
  return fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
}

async function performStep(phone, step) {
  await step.perform(phone, step);
  // Lets the sync that a save has started run until its request stalls.
  await setImmediate();
}

async function performStepAndCrash(phone, step) {
  const crash = phone.appProcess.killAfter(step.crashStatementCount);
  await Promise.race([crash, performStep(phone, step)]);
  phone.log(`is killed within ${step.crashStatementCount} SQL statements, and restarts`);
  await phone.restartApp();
}

export function runStep(phone, step) {
  const perform = step.crashStatementCount === null ? performStep : performStepAndCrash;
  return runWithDeviceClock(phone.clockErrorMs, () => perform(phone, step));
}
