import { formatRecordingTime, toBarRatios } from './recording.view';

it('fills the meter from the right, within its height', () => {
  expect(toBarRatios([-160, -30, 0], 4)).toEqual([0, 0, 0.5, 1]);
});

it('shows the elapsed time beside the limit', () => {
  expect(formatRecordingTime(7900)).toBe('0:07 / 1:00');
});
