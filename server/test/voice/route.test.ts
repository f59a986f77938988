import { afterAll, describe, expect, it, vi } from 'vitest';
import { startFakeWhisperServer } from '../../dev/speech/fakeWhisperServer.js';
import { createCustomerInput, createIntakeMutations, createShop } from '../support/shops.js';
import { setUpServer } from '../support/testServer.js';

const REQUEST_FIELDS = { language: 'tr', recordedAt: '2027-03-10T09:00:00Z' };

const createReply = vi.fn(async (_form: FormData) => ({ text: 'ciro' }));
const whisperServer = await startFakeWhisperServer(createReply);
afterAll(whisperServer.close);

function postText(http, text, overrides = {}) {
  return http.post('/voice/parse').send({ text, ...REQUEST_FIELDS, ...overrides });
}

/** The stand-in transcribes a text file as its text. */
function postAudio(http, content) {
  return http
    .post('/voice/parse')
    .field(REQUEST_FIELDS)
    .attach('audio', Buffer.from(content), 'recording.m4a');
}

describe('with the stand-in recogniser', () => {
  const server = setUpServer();

  it('parses typed text against recordedAt', async () => {
    const { technician } = await createShop(server);

    const { body } = await postText(technician.http, 'dünkü ciro').expect(200);

    expect(body).toEqual({
      transcript: 'dünkü ciro',
      intent: 'report_query',
      fields: { metric: 'turnover', startDate: '2027-03-09', endDate: '2027-03-09' },
    });
  });

  it('transcribes and parses a recording', async () => {
    const { owner } = await createShop(server);

    const { body } = await postAudio(owner.http, ' Nuri Ak’ın tableti\n açılmıyor.\n').expect(200);

    expect(body).toEqual({
      transcript: 'Nuri Ak’ın tableti açılmıyor.',
      intent: 'new_work_order',
      fields: { customerName: 'Nuri Ak', deviceType: 'tablet', fault: 'açılmıyor' },
    });
  });

  it('gets the example work order for binary audio', async () => {
    const { owner } = await createShop(server);

    const { body } = await postAudio(owner.http, [0, 255, 0, 255]).expect(200);

    expect(body.fields).toMatchObject({
      customerName: 'Selin Arslan',
      deviceType: 'phone',
      fault: 'şarj olmuyor',
    });
  });

  it('answers the text that Whisper invents for silence with an empty transcript', async () => {
    const { owner } = await createShop(server);

    const { body } = await postAudio(owner.http, '[MÜZİK] Abone olmayı unutmayın!').expect(200);

    expect(body).toEqual({ transcript: '', intent: 'unknown', fields: {} });
  });

  it.each([
    { text: ' ' },
    { text: 'a'.repeat(4001) },
    { language: 'tr-TR' },
    { recordedAt: 'today' },
  ])('refuses invalid request %#', async (overrides) => {
    const { owner } = await createShop(server);

    const { body } = await postText(owner.http, 'ciro', overrides).expect(400);

    expect(body.code).toBe('invalid_input');
  });

  it('refuses a caller who is not signed in', async () => {
    const { status } = await postText(server.createClient(), 'ciro');

    expect(status).toBe(401);
  });

  it('refuses a recording of more than 5 MB', async () => {
    const { owner } = await createShop(server);

    const { body } = await postAudio(owner.http, Buffer.alloc(5 * 1024 * 1024 + 1)).expect(413);

    expect(body).toEqual({ code: 'recording_too_long', message: 'audio exceeds 5242880 bytes' });
  });

  it('limits each member to 20 recordings a minute', async () => {
    const { owner, technician } = await createShop(server);
    for (let index = 0; index < 20; index += 1) await postAudio(owner.http, 'ciro').expect(200);

    expect((await postAudio(owner.http, 'ciro')).status).toBe(429);
    expect((await postAudio(technician.http, 'ciro')).status).toBe(200);
  });
});

describe('with SPEECH_URL set', () => {
  const server = setUpServer({ SPEECH_URL: whisperServer.url });
  const getLastPrompt = () => createReply.mock.lastCall?.[0].get('prompt');

  it('prompts with the most frequent customer last, where Whisper cannot cut it', async () => {
    const { owner } = await createShop(server);
    await owner.pushMutations(createIntakeMutations());
    await owner.pushMutation('createCustomer', createCustomerInput({ name: 'Nuri Ak' }));

    await postAudio(owner.http, 'audio').expect(200);

    expect(getLastPrompt()).toMatch(/^Nuri Ak, Ayla Kaya, İş emri/);
  });

  it('keeps another shop’s customers out of the prompt', async () => {
    const [shop, otherShop] = [await createShop(server), await createShop(server)];
    await otherShop.owner.pushMutations(createIntakeMutations());

    await postAudio(shop.owner.http, 'audio').expect(200);

    expect(getLastPrompt()).toMatch(/^İş emri/);
  });
});

describe('with no recogniser', () => {
  const server = setUpServer({ SPEECH_URL: '' });

  it('answers a recording with speech_not_configured', async () => {
    const { owner } = await createShop(server);

    const { body } = await postAudio(owner.http, 'ciro').expect(503);

    expect(body.code).toBe('speech_not_configured');
  });

  it('still parses typed text', async () => {
    const { owner } = await createShop(server);

    const { body } = await postText(owner.http, 'ciro').expect(200);

    expect(body.fields).toEqual({ metric: 'turnover' });
  });
});
