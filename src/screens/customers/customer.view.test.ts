import { getBalanceBadge, listBillingDetails, toCustomerCardView } from './customer.view';

describe('getBalanceBadge', () => {
  it('words a positive balance as debt', () => {
    expect(getBalanceBadge(150_000)).toEqual({ label: '₺1.500,00 borç', tone: 'warning' });
  });

  it('words a negative balance as an advance, with no sign', () => {
    expect(getBalanceBadge(-1)).toEqual({ label: '₺0,01 avans', tone: 'success' });
  });

  it('gives a settled account no badge', () => {
    expect(getBalanceBadge(0)).toBeUndefined();
  });
});

describe('toCustomerCardView', () => {
  it('shows the phone number in its national form', () => {
    const customer = { name: 'Ayla Kaya', phone: '+905321112233', balance: 0 };

    expect(toCustomerCardView(customer).metadata).toBe('0532 111 22 33');
  });
});

describe('listBillingDetails', () => {
  it('leaves out the details that the customer lacks', () => {
    expect(listBillingDetails({ taxOffice: 'Kadıköy', email: null })).toEqual([
      { label: 'Vergi dairesi', value: 'Kadıköy' },
    ]);
  });
});
