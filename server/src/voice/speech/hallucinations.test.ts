import { expect, it } from 'vitest';
import { removeHallucinations } from './hallucinations.js';

const PROMPT = 'Nuri Ak, iş emri, müşteri, batarya, şarj soketi.';

it.each([
  ' altyazı: m.k',
  '[BLANK_AUDIO]',
  '(müzik çalıyor)',
  'Thanks for watching!',
  ' ... ',
  'İş emri, müşteri, batarya, şarj soketi.',
])('takes "%s" for silence', (transcript) => {
  expect(removeHallucinations(transcript, PROMPT)).toBe('');
});

it('keeps the speech before an invented ending', () => {
  expect(removeHallucinations('Kasada ne var? İzlediğiniz için teşekkürler.', PROMPT)).toBe(
    'Kasada ne var?',
  );
});

it.each(['Nuri Ak', 'televizyonda altyazı çıkmıyor', '0 (532) 410 20 30'])(
  'keeps "%s"',
  (transcript) => {
    expect(removeHallucinations(transcript, PROMPT)).toBe(transcript);
  },
);
