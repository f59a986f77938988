import { isDueForParsing } from './voiceRetry';

const NOW = '2027-01-08T07:01:00.000Z';

it.each([
  ['a command that was never sent', null, null],
  ['an offline command at once', 'network_unavailable', NOW],
  ['a minute after a server failure', 'speech_unavailable', '2027-01-08T07:00:00.000Z'],
])('sends %s', (_title, errorCode, failedAt) => {
  expect(isDueForParsing({ errorCode, failedAt }, NOW)).toBe(true);
});

it.each([
  ['within a minute of a server failure', 'speech_unavailable', '2027-01-08T07:00:01.000Z'],
  ['unreadable audio again', 'invalid_audio', '2027-01-01T07:00:00.000Z'],
])('does not send %s', (_title, errorCode, failedAt) => {
  expect(isDueForParsing({ errorCode, failedAt }, NOW)).toBe(false);
});
