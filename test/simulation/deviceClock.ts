/**
 * The server reads the real time. A phone reads the instant at which its step began, so the order
 * of any two instants follows from the seed and not from the machine's speed.
 */
import { setImmediate } from 'node:timers/promises';

const getRealTime = Date.now;
let stepTimeMs = 0;

async function waitForNextMillisecond() {
  const startMs = getRealTime();
  while (getRealTime() <= startMs) await setImmediate();
}

export function getStepInstant() {
  return new Date(stepTimeMs).toISOString();
}

/** Calls `runStep` while `Date.now` stands still, wrong by `clockErrorMs`. */
export async function runWithDeviceClock(clockErrorMs, runStep) {
  await waitForNextMillisecond();
  stepTimeMs = getRealTime();
  await waitForNextMillisecond();
  Date.now = () => stepTimeMs + clockErrorMs;
  try {
    return await runStep();
  } finally {
    Date.now = getRealTime;
  }
}
