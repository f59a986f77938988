import { toVoidedRowView } from './entry.view';

it('marks a voided row in words and in colour', () => {
  expect(toVoidedRowView({ title: 'Yemek', subtitle: '10:24', tone: 'danger' })).toEqual({
    title: 'Yemek',
    subtitle: 'İptal edildi · 10:24',
    tone: 'neutral',
    valueColor: 'textMuted',
  });
});
