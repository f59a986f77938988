import { formatSpokenTerms, toCommandCardView } from './command.view';

describe('toCommandCardView', () => {
  it.each([
    ['report_query', 'Yanıtlandı'],
    ['new_sale', 'Kaydedildi'],
  ])('labels a confirmed %s "%s"', (intent, expected) => {
    const command = { intent, status: 'confirmed', at: '2027-01-08T07:24:00.000Z' };

    expect(toCommandCardView(command).badge.label).toBe(expected);
  });
});

describe('formatSpokenTerms', () => {
  it('words the estimate and the due date of a work order', () => {
    const fields = { estimate: 400_000, dueDate: '2027-01-09' };

    expect(formatSpokenTerms({ intent: 'new_work_order', fields }, '2027-01-08')).toBe(
      'Tahmini ücret: ₺4.000,00 · Teslim: Yarın',
    );
  });

  it('is empty when neither was spoken', () => {
    expect(formatSpokenTerms({ intent: 'new_work_order', fields: {} }, '2027-01-08')).toBe('');
  });
});
