import { waitFor } from '@testing-library/react-native';
import {
  findVoiceCommand,
  updateVoiceCommand,
} from '../../src/database/queries/voiceCommand.queries';
import { LANGUAGES, setLanguage, t } from '../../src/i18n';
import { deleteAccount } from '../../src/store/account.thunks';
import {
  correctCommand,
  discardCommand,
  parseCommand,
  parseDueCommands,
  submitCommand,
} from '../../src/store/voice.thunks';
import { answerWithStatus, passRequest } from '../support/networkFaults';
import { createOnlinePhone } from '../support/testPhone';
import { createServerShop, readMailedCode, serverHttp } from '../support/testServer';

afterEach(() => setLanguage('tr'));

async function createOwnerPhone() {
  return createOnlinePhone((await createServerShop()).owner);
}

/** Returns the command after the first attempt to parse it. */
async function submitAndWait(phone, input) {
  const id = await phone.store.dispatch(submitCommand(input));
  await waitFor(async () =>
    expect(await phone.runQuery(findVoiceCommand, id)).not.toMatchObject({
      status: 'queued',
      errorCode: null,
    }),
  );
  return phone.runQuery(findVoiceCommand, id);
}

function submitRecording(phone) {
  phone.platform.recorder.audioByPath.set('command.m4a', 'kasada ne kadar var');
  return submitAndWait(phone, { audioPath: 'command.m4a' });
}

async function queueRecordingOffline(phone) {
  phone.network.disconnect();
  const command = await submitRecording(phone);
  phone.network.reconnect();
  return command;
}

it('keeps the recording when the server fails', async () => {
  const phone = await createOwnerPhone();
  phone.network.handleRequest = answerWithStatus('/voice/parse', 502);

  const command = await submitRecording(phone);

  expect(command).toMatchObject({ status: 'queued', errorCode: 'internal_error' });
  expect(phone.platform.recorder.audioByPath.size).toBe(1);
});

it('uploads a recording once when two triggers coincide', async () => {
  const phone = await createOwnerPhone();
  await queueRecordingOffline(phone);
  phone.network.handleRequest = jest.fn(passRequest);

  await Promise.all([
    phone.store.dispatch(parseDueCommands()),
    phone.store.dispatch(parseDueCommands()),
  ]);

  expect(phone.network.handleRequest).toHaveBeenCalledTimes(1);
});

it('leaves a command discarded when its reply arrives afterwards', async () => {
  const phone = await createOwnerPhone();
  const command = await queueRecordingOffline(phone);
  phone.network.handleRequest = async (request, sendRequest) => {
    await phone.store.dispatch(discardCommand(command));
    return sendRequest(request);
  };

  await phone.store.dispatch(parseCommand(command.id));

  expect(await phone.runQuery(findVoiceCommand, command.id)).toMatchObject({ status: 'discarded' });
});

it('leaves a command confirmed when the reply to its correction arrives afterwards', async () => {
  const phone = await createOwnerPhone();
  const command = await submitAndWait(phone, { transcript: 'kargoya 85 lira verdim' });
  phone.network.handleRequest = async (request, sendRequest) => {
    await phone.runQuery(updateVoiceCommand, { id: command.id }, { status: 'confirmed' });
    return sendRequest(request);
  };

  await phone.store.dispatch(correctCommand(command, 'kargoya 95 lira verdim'));

  expect(await phone.runQuery(findVoiceCommand, command.id)).toMatchObject({
    status: 'confirmed',
    fields: { amount: 8500 },
  });
});

it('does not discard a command that has been confirmed since it was read', async () => {
  const phone = await createOwnerPhone();
  const command = await submitAndWait(phone, { transcript: 'kargoya 85 lira verdim' });
  await phone.runQuery(updateVoiceCommand, { id: command.id }, { status: 'confirmed' });

  await phone.store.dispatch(discardCommand(command));

  expect(await phone.runQuery(findVoiceCommand, command.id)).toMatchObject({ status: 'confirmed' });
});

it.each([
  ['kasada ne kadar var', 'confirmed'],
  ['yarın hava nasıl olacak', 'discarded'],
  ['kargoya 95 lira verdim', 'parsed'],
])('makes a command that is corrected to "%s" %s', async (transcript, status) => {
  const phone = await createOwnerPhone();
  const command = await submitAndWait(phone, { transcript: 'kargoya 85 lira verdim' });

  await phone.store.dispatch(correctCommand(command, transcript));

  expect(await phone.runQuery(findVoiceCommand, command.id)).toMatchObject({ status });
});

it('deletes a queued recording with the account', async () => {
  const { owner } = await createServerShop();
  const { email } = owner.account;
  const phone = await createOnlinePhone(owner);
  await queueRecordingOffline(phone);
  await serverHttp.post('/auth/code/request', { email });

  await phone.store.dispatch(deleteAccount(await readMailedCode(email)));

  expect(phone.platform.recorder.audioByPath.size).toBe(0);
});

it.each(LANGUAGES)('understands every example sentence in %s', async (language) => {
  const phone = await createOwnerPhone();
  await setLanguage(language);

  for (const intent of [
    'new_work_order',
    'new_sale',
    'cash_entry',
    'new_customer',
    'report_query',
  ]) {
    const transcript = t(`assistant.examples.${intent}`);
    expect(await submitAndWait(phone, { transcript })).toMatchObject({ transcript, intent });
  }
});
