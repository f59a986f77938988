import { intakeSchema, toIntakeFormValues, toIntakeMutations } from './intake.model';

function createMutations(draft, overrides = {}) {
  const values = { ...toIntakeFormValues({ fault: 'Ekran kırık', ...draft }), ...overrides };
  let idCount = 0;
  return toIntakeMutations(
    intakeSchema.parse(values),
    { workOrderId: 'order', trackingToken: 'token' },
    () => `id${(idCount += 1)}`,
  );
}

function listInvalidFields(values) {
  return intakeSchema.safeParse(values).error.issues.map(({ path }) => path.join('.'));
}

it('creates a new customer and device before their order', () => {
  const draft = { name: 'Ayla Kaya', phone: '0532 111 2233', device: { model: 'iPhone 13' } };

  expect(createMutations(draft)).toMatchObject([
    { name: 'createCustomer', input: { id: 'id1', name: 'Ayla Kaya', phone: '+905321112233' } },
    { name: 'createDevice', input: { id: 'id2', customerId: 'id1', model: 'iPhone 13' } },
    { name: 'createWorkOrder', input: { id: 'order', customerId: 'id1', deviceId: 'id2' } },
  ]);
});

it('creates only the order for a stored customer and device', () => {
  expect(createMutations({ customerId: 'ayla', deviceId: 'iphone' })).toMatchObject([
    { name: 'createWorkOrder', input: { customerId: 'ayla', deviceId: 'iphone' } },
  ]);
});

it('records a deposit after the order', () => {
  const mutations = createMutations(
    { customerId: 'ayla' },
    { deposit: '500', depositMethod: 'card' },
  );

  expect(mutations.at(-1)).toMatchObject({
    name: 'recordPayment',
    input: { customerId: 'ayla', workOrderId: 'order', amount: 50_000, method: 'card' },
  });
});

it('records no deposit of zero', () => {
  const mutations = createMutations({ customerId: 'ayla' }, { deposit: '0' });

  expect(mutations.map(({ name }) => name)).not.toContain('recordPayment');
});

it('drops the warranty of a device that is no longer selected', () => {
  const mutations = createMutations(
    { customerId: 'ayla', deviceId: 'ipad' },
    { warrantyOf: { id: 'earlier order', deviceId: 'iphone' } },
  );

  expect(mutations).toMatchObject([{ input: { warrantyOfId: null } }]);
});

it('reports every missing field of an empty intake at once', () => {
  expect(listInvalidFields(toIntakeFormValues({}))).toEqual([
    'fault',
    'customer.phone',
    'customer.name',
  ]);
});

it('requires a choice among customers who share a number', () => {
  const customer = { selection: null, phone: '0532 111 22 33', name: '' };

  expect(listInvalidFields({ ...toIntakeFormValues({ fault: 'Açılmıyor' }), customer })).toEqual([
    'customer.selection',
  ]);
});
