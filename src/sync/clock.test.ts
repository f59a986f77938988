import { Clock } from './clock';

const SERVER_TIME = '2027-01-08T09:00:00.000Z';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSyncedClock(deviceTime) {
  jest.setSystemTime(new Date(deviceTime));
  return new Clock({
    clockOffsetMs: Date.parse(SERVER_TIME) - Date.now(),
    clockFloor: SERVER_TIME,
  });
}

it('follows the server’s time on a device that is a year ahead', () => {
  const clock = createSyncedClock('2028-01-08T09:00:00.000Z');

  jest.advanceTimersByTime(60_000);

  expect(clock.getNow()).toBe('2027-01-08T09:01:00.000Z');
});

it('stays at the server’s last time when the device’s clock is turned back', () => {
  const clock = createSyncedClock(SERVER_TIME);

  jest.setSystemTime(new Date('2026-01-01'));

  expect(clock.getNow()).toBe(SERVER_TIME);
});

it('never returns to before a time that it has given', () => {
  const clock = createSyncedClock(SERVER_TIME);
  jest.setSystemTime(new Date('2027-06-01'));
  clock.getNow();

  jest.setSystemTime(new Date('2027-02-01'));

  expect(clock.getNow()).toBe('2027-06-01T00:00:00.000Z');
});
