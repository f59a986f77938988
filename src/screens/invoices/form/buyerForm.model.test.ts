import {
  createBuyerFormSchema,
  getMissingBuyerFields,
  toBuyerFormValues,
  toCustomerDrafts,
} from './buyerForm.model';

const CUSTOMER = { id: 'customer', name: 'Ayla Kaya', phone: '+905321112233', city: 'İzmir' };

function listInvalidFields(buyer, { isNameRequired = false } = {}) {
  const { error } = createBuyerFormSchema(isNameRequired).safeParse(toBuyerFormValues(buyer));
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('the schema', () => {
  it('accepts a buyer with no details', () => {
    expect(listInvalidFields({})).toEqual([]);
  });

  it('requires a name above the limit for an unnamed buyer', () => {
    expect(listInvalidFields({ name: 'NİHAİ TÜKETİCİ' }, { isNameRequired: true })).toEqual([
      'name',
    ]);
  });

  it('requires the tax office and address of a company', () => {
    expect(listInvalidFields({ name: 'Deniz Eczanesi', taxId: '9876543217' })).toEqual([
      'taxOffice',
      'address',
      'district',
      'city',
    ]);
  });
});

it.each([
  ['', ['taxId']],
  ['98765', ['taxId']],
  ['12345678950', ['taxId', 'district']],
  ['987 654 3217', ['taxId', 'taxOffice', 'address', 'district']],
])('asks a known customer who types the ID "%s" only for %j', (taxId, expectedFields) => {
  expect(getMissingBuyerFields(CUSTOMER, { taxId })).toEqual(expectedFields);
});

it('keeps a filled-in field after the ID that required it is cleared', () => {
  expect(getMissingBuyerFields(CUSTOMER, { taxId: '', taxOffice: 'Konak' })).toEqual([
    'taxId',
    'taxOffice',
  ]);
});

describe('toCustomerDrafts', () => {
  it('stores an ID that the customer lacked', () => {
    const drafts = toCustomerDrafts(CUSTOMER, { ...CUSTOMER, taxId: '12345678950' });

    expect(drafts).toMatchObject([{ input: { id: 'customer', taxIdOrNationalId: '12345678950' } }]);
  });

  it('stores nothing when the buyer is someone else', () => {
    expect(
      toCustomerDrafts(CUSTOMER, { ...CUSTOMER, name: 'Deniz Eczanesi', taxId: '9876543217' }),
    ).toEqual([]);
  });

  it('stores nothing when nothing was typed', () => {
    expect(toCustomerDrafts(CUSTOMER, CUSTOMER)).toEqual([]);
  });
});
