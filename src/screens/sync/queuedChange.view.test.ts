import { toQueuedChangeView } from './queuedChange.view';

function createView(name, input, overrides = {}) {
  const mutation = { name, input, occurredAt: '2027-01-08T06:05:00.000Z' };
  return toQueuedChangeView({ mutation, errorCode: null, ...overrides }, '2027-01-08');
}

it('words what was entered, and shows no id or cost', () => {
  const input = { id: 'line', description: 'Ekran', qty: 2000, unitPrice: 275_000, unitCost: 100 };

  expect(createView('addWorkOrderLine', input).enteredValues).toEqual([
    { label: 'Açıklama', value: 'Ekran' },
    { label: 'Miktar', value: '2' },
    { label: 'Birim fiyat', value: '₺2.750,00' },
  ]);
});

it('lists the lines and payments of a sale', () => {
  const input = {
    lines: [{ description: 'Kablo', qty: 2000 }],
    payments: [{ amount: 30_000, method: 'card' }],
  };

  expect(createView('createSale', input).enteredValues).toEqual([
    { label: 'Ürünler', value: '2 × Kablo' },
    { label: 'Ödeme', value: '₺300,00 · Kart' },
  ]);
});

it('names the order and customer of the change', () => {
  const view = createView('cancelWorkOrder', {}, { documentNumber: 48, subjectName: 'Ayla Kaya' });

  expect(view.metadata).toBe('#48 · Ayla Kaya · Bugün 09:05');
});

it('words a code from a newer server as an unexpected problem', () => {
  expect(createView('cancelWorkOrder', {}, { errorCode: 'future_code' }).reason).toBe(
    'Beklenmeyen bir sorun çıktı. Tekrar deneyin.',
  );
});
