import { toDueDateView, toFooterAmountView } from './workOrderDetail.view';

it.each([
  [{ total: 120_000, paid: 50_000, estimate: 100_000 }, 'Kalan', '₺700,00'],
  [{ total: 120_000, paid: 150_000, estimate: null }, 'Fazla ödenen', '₺300,00'],
  [{ total: 0, paid: 50_000, estimate: 100_000 }, 'Alınan kapora', '₺500,00'],
  [{ total: 0, paid: 0, estimate: 100_000 }, 'Tahmini ücret', '₺1.000,00'],
])('pins the order %j as %s %s', (order, label, amount) => {
  expect(toFooterAmountView(order)).toEqual({ label, amount });
});

it('says by how many days a due date is missed', () => {
  expect(toDueDateView({ status: 'repairing', dueDate: '2027-01-05' }, '2027-01-08')).toEqual({
    value: '5 Oca · 3 gün gecikti',
    color: 'danger',
  });
});

it('shows no due date on a delivered order', () => {
  expect(toDueDateView({ status: 'delivered', dueDate: '2027-01-09' }, '2027-01-08')).toBeNull();
});
