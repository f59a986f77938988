import { v7 as createId } from 'uuid';

export function createMutation(name, input, occurredAt = new Date().toISOString()) {
  return { id: createId(), name, input, occurredAt };
}

/** Returns the sync calls of the member who holds `session`. */
export function createMemberClient(server, session) {
  const http = server.createClient(session.accessToken);
  const client = {
    ...session.account.membership,
    session,
    http,
    pushMutations: async (mutations) =>
      (await http.post('/sync/push').send({ mutations }).expect(200)).body.results,
    pushMutation: async (name, input, occurredAt?) =>
      (await client.pushMutations([createMutation(name, input, occurredAt)]))[0],
    pullPage: async (since?) => (await http.get('/sync/pull').query({ since }).expect(200)).body,
    pullChanges: async () => (await client.pullPage()).changes,
  };
  return client;
}

export async function createShop(server, options = {}) {
  const { body } = await server.createClient().post('/dev/shops').send(options).expect(201);
  return {
    owner: createMemberClient(server, body.owner),
    technician: createMemberClient(server, body.technician),
  };
}

export function createCustomerInput(overrides = {}) {
  return { id: createId(), name: 'Ayla Kaya', phone: '+905321112233', ...overrides };
}

/** Returns the mutations that create a customer, a device and a work order, in that order. */
export function createIntakeMutations() {
  const customer = createCustomerInput();
  const device = { id: createId(), customerId: customer.id, type: 'phone', brand: '', model: '' };
  const workOrder = {
    id: createId(),
    customerId: customer.id,
    deviceId: device.id,
    fault: 'Ekran kırık',
  };
  return [
    createMutation('createCustomer', customer),
    createMutation('createDevice', device),
    createMutation('createWorkOrder', workOrder),
  ];
}
