import { AppState } from 'react-native';
import { createTestRecorder } from '../../../../test/support/testRecorder';
import { startSpeechCapture } from './speechCapture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function captureOneSecond(sentence) {
  const recorder = Object.assign(createTestRecorder(), { sentence });
  const capture = startSpeechCapture(recorder, jest.fn());
  await jest.advanceTimersByTimeAsync(1000);
  return { recorder, capture };
}

it('saves a sentence that is finished by a tap', async () => {
  const { recorder, capture } = await captureOneSecond('Yeni satış');

  capture.finish();

  expect(recorder.audioByPath.get((await capture.result).audioPath)).toBe('Yeni satış');
});

it('saves what was said when the app goes to the background', async () => {
  const { recorder } = await captureOneSecond('Yeni satış');
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(recorder.audioByPath.size).toBe(1);
});

it('leaves no file of a cancelled sentence', async () => {
  const { recorder, capture } = await captureOneSecond('Yeni satış');

  capture.cancel();

  expect(await capture.result).toEqual({ status: 'cancelled' });
  expect(recorder.audioByPath.size).toBe(0);
});

it('leaves no file of a silent recording', async () => {
  const { recorder, capture } = await captureOneSecond('');

  capture.finish();

  expect(await capture.result).toEqual({ status: 'silent' });
  expect(recorder.audioByPath.size).toBe(0);
});

it('never opens the microphone when it is cancelled during the permission request', async () => {
  const recorder = { ...createTestRecorder(), startRecording: jest.fn() };
  const capture = startSpeechCapture(recorder, jest.fn());

  capture.cancel();
  await capture.result;

  expect(recorder.startRecording).not.toHaveBeenCalled();
});
