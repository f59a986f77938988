import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from './userActions';

/** Taps the microphone and says `sentence`. The recording then ends by itself, after a silence. */
export async function speakCommand(phone, sentence) {
  phone.platform.recorder.sentence = sentence;
  await pressControl('Sesli komut');
  await screen.findByText('Dinliyorum');
}

/** Sends `text` from the assistant's opening screen, which must not be recording. */
export async function typeCommand(text) {
  await enterText('Ya da yazın', text);
  await pressControl('Gönder');
}
