import { customerFormSchema, toCustomerFormValues, toSearchDraft } from './customerForm.model';

const VALUES = toCustomerFormValues({ name: 'Ayla Kaya', phone: '+905321112233' });

describe('customerFormSchema', () => {
  it('stores each blank optional detail as null', () => {
    expect(customerFormSchema.parse({ ...VALUES, note: '  ' })).toEqual({
      name: 'Ayla Kaya',
      phone: '+905321112233',
      note: null,
      taxIdOrNationalId: null,
      taxOffice: null,
      email: null,
      address: null,
      district: null,
      city: null,
    });
  });

  it.each([
    ['0216 330 42 42', '+902163304242'],
    ['+49 151 23456789', '+4915123456789'],
  ])('accepts the phone number %s', (phone, expectedPhone) => {
    expect(customerFormSchema.parse({ ...VALUES, phone }).phone).toBe(expectedPhone);
  });

  it('removes the spaces of a tax number', () => {
    const values = { ...VALUES, taxIdOrNationalId: '123 456 7890' };

    expect(customerFormSchema.parse(values).taxIdOrNationalId).toBe('1234567890');
  });

  it.each([
    ['name', ' ', 'Bu alanı doldurun.'],
    ['email', 'ayla@', 'E-postayı ad@ornek.com biçiminde yazın.'],
    ['taxIdOrNationalId', '1234567891', 'Bu numara geçerli değil. Rakamları kontrol edin.'],
  ])('refuses the %s "%s"', (fieldName, text, message) => {
    const { error } = customerFormSchema.safeParse({ ...VALUES, [fieldName]: text });

    expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

describe('toSearchDraft', () => {
  it('takes a search with letters for a name', () => {
    expect(toSearchDraft('Şule')).toEqual({ name: 'Şule' });
  });

  it('takes a search of digits for a phone number', () => {
    expect(toSearchDraft('0532 111')).toEqual({ phone: '0532 111' });
  });
});
