import { toTranscriptSegments } from './transcript.view';

function markUnderstoodWords(transcript, intent, fields, language = 'tr') {
  return toTranscriptSegments({ transcript, intent, fields, language })
    .map(({ text, isUnderstood }) => (isUnderstood ? `[${text}]` : text))
    .join('');
}

it('highlights the words of each field, without their suffixes', () => {
  const transcript = "Ayla Kaya'nın iPhone 13'ünün ekranı kırık, dört bin lira, yarın teslim";
  const fields = {
    customerName: 'Ayla Kaya',
    model: 'iPhone 13',
    fault: 'ekranı kırık',
    estimate: 400_000,
    dueDate: '2027-01-09',
  };

  expect(markUnderstoodWords(transcript, 'new_work_order', fields)).toBe(
    "[Ayla Kaya]'nın [iPhone 13]'ünün [ekranı kırık], [dört bin lira], [yarın ]teslim",
  );
});

it('highlights an amount with its separators', () => {
  expect(markUnderstoodWords('paid 1,250.50 TL', 'cash_entry', { amount: 125_050 }, 'en')).toBe(
    'paid [1,250.50 TL]',
  );
});

it('highlights no number or date that did not become a field', () => {
  expect(markUnderstoodWords('yarın iki iş emri', 'new_work_order', {})).toBe('yarın iki iş emri');
});
