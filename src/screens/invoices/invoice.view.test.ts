import { formatOpenInvoiceCounts, toInvoiceCardView } from './invoice.view';

const DRAFT = {
  status: 'draft',
  kind: null,
  number: null,
  total: 120_000,
  customerSnapshot: { name: 'Ayla Kaya' },
};

describe('toInvoiceCardView', () => {
  it('shows a draft with no number and no kind', () => {
    expect(toInvoiceCardView(DRAFT, '10:24')).toMatchObject({
      subtitle: 'No bekleniyor',
      metadata: 'Fatura · 10:24',
    });
  });

  it('mutes the amount of a cancelled invoice', () => {
    expect(toInvoiceCardView({ ...DRAFT, status: 'cancelled' }, '10:24').amountColor).toBe(
      'textMuted',
    );
  });
});

describe('formatOpenInvoiceCounts', () => {
  it.each([
    [{ rejected: 1, draft: 2, pending: 3 }, '1 ret · 5 bekleyen'],
    [{ rejected: 0, draft: 0, pending: 0 }, 'Bekleyen yok'],
  ])('words %j as "%s"', (counts, expected) => {
    expect(formatOpenInvoiceCounts(counts)).toBe(expected);
  });
});
