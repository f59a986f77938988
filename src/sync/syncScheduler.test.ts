import { AppError } from '../errors';
import { SyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createScheduler(runSync = async () => {}) {
  const startTimes = [];
  const scheduler = new SyncScheduler(
    () => {
      startTimes.push(Date.now());
      return runSync();
    },
    { onSyncEnded: jest.fn() },
  );
  return { scheduler, startTimes };
}

function failSync() {
  return Promise.reject(new AppError('network_unavailable', 'the test network is down'));
}

it('syncs every 15 s while polling', async () => {
  const { scheduler, startTimes } = createScheduler();

  scheduler.startPolling();
  await jest.advanceTimersByTimeAsync(31_000);

  expect(startTimes).toEqual([0, 15_000, 30_000]);
});

it('does not poll in the background', async () => {
  const { scheduler, startTimes } = createScheduler();
  scheduler.startPolling();

  scheduler.stopPolling();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(startTimes).toEqual([0]);
});

it('answers the requests made during a sync with one further sync', async () => {
  const { scheduler, startTimes } = createScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 500)),
  );

  void Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);
  await jest.advanceTimersByTimeAsync(5000);

  expect(startTimes).toEqual([0, 500]);
});

it('doubles the delay after each failure, up to 30 s', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { scheduler, startTimes } = createScheduler(failSync);

  scheduler.startPolling();
  await jest.advanceTimersByTimeAsync(91_000);

  expect(startTimes).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

it('shortens a retry delay by up to half at random', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { scheduler, startTimes } = createScheduler(failSync);

  scheduler.startPolling();
  await jest.advanceTimersByTimeAsync(1000);

  expect(startTimes).toEqual([0, 500]);
});
