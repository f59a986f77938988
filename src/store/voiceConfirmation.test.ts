import { createCustomer } from '../../packages/domain/test/builders';
import { openOfflineClient } from '../../test/support/testClient';
import {
  findVoiceCommand,
  queueVoiceCommand,
  updateVoiceCommand,
} from '../database/queries/voiceCommand.queries';
import { createConfirmationEffect } from './voiceConfirmation';

const COMMAND = { id: 'command', at: '2027-01-08T07:00:00.000Z', transcript: '', language: 'tr' };
const CUSTOMER_DRAFT = {
  name: 'createCustomer',
  input: { id: 'customer', name: 'Veli Ak', phone: '+905051234567' },
};

let client;

beforeEach(async () => {
  client = await openOfflineClient();
  await client.runQuery(queueVoiceCommand, COMMAND);
  await client.runQuery(updateVoiceCommand, { id: COMMAND.id }, { status: 'parsed' });
});

function saveForCommand(intent, draft) {
  const runEffect = createConfirmationEffect({ ...COMMAND, intent });
  return client.workspace.saveMutations([draft], [], runEffect);
}

function findCommand() {
  return client.runQuery(findVoiceCommand, COMMAND.id);
}

it('confirms a command with the save of its record', async () => {
  await saveForCommand('new_customer', CUSTOMER_DRAFT);

  expect(await findCommand()).toMatchObject({ status: 'confirmed', recordId: 'customer' });
});

it('links a collection to its customer', async () => {
  const { id: customerId } = await createCustomer(client);
  const input = { id: 'payment', customerId, amount: 30_000, method: 'cash' };

  await saveForCommand('cash_entry', { name: 'recordPayment', input });

  expect((await findCommand()).recordId).toBe(customerId);
});

it('does not confirm a sale for a customer that its form adds', async () => {
  await saveForCommand('new_sale', CUSTOMER_DRAFT);

  expect((await findCommand()).status).toBe('parsed');
});

it('does not confirm a command whose record is refused', async () => {
  const input = { id: 'payment', customerId: 'missing', amount: 30_000, method: 'cash' };

  const save = saveForCommand('cash_entry', { name: 'recordPayment', input });

  await expect(save).rejects.toMatchObject({ code: 'not_found' });
  expect((await findCommand()).status).toBe('parsed');
});
