import { getLanguage, t } from '../../src/i18n';
import { refuseMicrophone, typeCommand } from '../support/assistantActions';
import { createServerShop, expect, test } from '../support/fixtures';

const SENTENCES = {
  collection: {
    tr: 'Mehmet Temir’den 2.500 lira havale geldi',
    en: 'Mehmet Temir paid 2,500 lira by transfer',
  },
  unmatchedCustomer: {
    tr: 'Veli Sarıçam’ın borcu ne kadar?',
    en: 'How much does Veli Sarıçam owe?',
  },
  balance: { tr: 'Çağrı Ünal’ın borcu ne kadar?', en: 'How much does Çağrı Ünal owe?' },
  topItems: { tr: 'Bu ay en çok ne sattık?', en: 'Top selling items this month' },
  receivables: { tr: 'Toplam alacağım ne kadar?', en: 'What are my total receivables?' },
  stockLevel: {
    tr: 'Stokta kaç tane iPhone 13 ekran var?',
    en: 'How many iPhone 13 ekran in stock?',
  },
  unknown: { tr: 'Yarın hava nasıl olacak?', en: 'Play some jazz' },
};

function typeSentence(app, name) {
  return typeCommand(app, SENTENCES[name][getLanguage()]);
}

async function captureState(app, name, messageKey) {
  await expect(app.getText(t(messageKey))).toBeVisible();
  await app.captureScreen(`assistant-${name}`);
}

/** The microphone gives a pulsing tone, so that a recording lasts until it is finished. */
function simulateContinuousSpeech(app) {
  return app.page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'audioinput' }];
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const tone = new OscillatorNode(context);
      const modulator = new OscillatorNode(context, { frequency: 1.3 });
      const envelope = new GainNode(context, { gain: 0.2 });
      const destination = context.createMediaStreamDestination();
      modulator.connect(new GainNode(context, { gain: 0.18 })).connect(envelope.gain);
      tone.connect(envelope).connect(destination);
      modulator.start();
      tone.start();
      return destination.stream;
    };
  });
}

function waitForSpeech(app) {
  return app.page.getByText(/^0:0[3-9]/).waitFor();
}

test('a silent recording', async ({ app }) => {
  await simulateContinuousSpeech(app);
  await app.open((await createServerShop()).owner);
  await app.page.evaluate(() => {
    AnalyserNode.prototype.getFloatTimeDomainData = (samples) => samples.fill(0);
  });
  await app.pressControl(t('dashboard.voiceCommand'));
  await captureState(app, 'silent', 'assistant.recording.silent.title');
});

test('recording and the queue', async ({ app }) => {
  await simulateContinuousSpeech(app);
  await app.open((await createServerShop()).technician);
  await app.pressControl(t('dashboard.voiceCommand'));
  await app.pressControl(t('common.cancel'));
  await captureState(app, 'idle', 'assistant.recording.idle.title');
  await app.pressControl(t('assistant.history.title'));
  await captureState(app, 'history-empty', 'assistant.history.emptyTitle');
  await app.pressControl(t('common.back'));

  await app.disconnect();
  await app.pressControl(t('assistant.speak'));
  await waitForSpeech(app);
  await app.captureScreen('assistant-listening', { isMoving: true });
  await app.pressControl(t('assistant.finish'));
  await captureState(app, 'queued', 'assistant.queue.offlineTitle');
  await app.pressControl(t('common.close'));
  await app.reconnect();
  await captureState(app, 'dashboard', 'assistant.pending.review');
  await app.pressControl(t('assistant.pending.review'));
  await captureState(app, 'new-customer-order', 'intake.submit');

  await app.pressControl(t('assistant.speakAgain'));
  await typeCommand(app, t('assistant.examples.report_query'));
  await captureState(app, 'refusal', 'assistant.answer.refusal');

  await app.page.route('**/voice/parse', (route) =>
    route.fulfill({ status: 503, json: { code: 'speech_unavailable' } }),
  );
  await app.pressControl(t('assistant.newCommand'));
  await waitForSpeech(app);
  await app.pressControl(t('assistant.finish'));
  await captureState(app, 'failed', 'assistant.queue.failedTitle');
});

test('confirmations, answers and the history', async ({ app }) => {
  await refuseMicrophone(app);
  await app.open((await createServerShop({ hasDemoData: true })).owner);
  await app.pressControl(t('dashboard.voiceCommand'));
  await captureState(app, 'denied', 'assistant.recording.denied.title');

  await typeCommand(app, t('assistant.examples.new_work_order'));
  await captureState(app, 'work-order', 'intake.returningCustomer');
  await app.pressControl(t('intake.submit'));
  await app.pressControl(t('common.back'));

  await app.pressControl(t('dashboard.voiceCommand'));
  await typeCommand(app, t('assistant.examples.new_sale'));
  await captureState(app, 'item-choice', 'assistant.itemChoice.skip');
  await app.pressText('USB-C kablo 1 m');
  await captureState(app, 'sale', 'sales.form.submit');

  await app.pressControl(t('assistant.speakAgain'));
  await typeSentence(app, 'collection');
  await captureState(app, 'customer-choice', 'assistant.customerChoice.search');
  await app.pressText('Mehmet Demir');
  await captureState(app, 'collection', 'accounts.collection.submit');

  await app.pressControl(t('assistant.speakAgain'));
  await typeCommand(app, t('assistant.examples.cash_entry'));
  await captureState(app, 'expense', 'cash.entry.category');
  await app.pressControl(t('common.close'));

  await app.pressControl(t('dashboard.voiceCommand'));
  await typeCommand(app, t('assistant.examples.report_query'));
  await captureState(app, 'turnover', 'assistant.answer.links.report');
  for (const [sentenceName, name, messageKey] of [
    ['balance', 'balance', 'assistant.answer.links.customer'],
    ['topItems', 'top-items', 'reports.sections.topItems'],
    ['receivables', 'receivables', 'assistant.answer.links.debtors'],
    ['stockLevel', 'stock-level', 'assistant.answer.links.item'],
    ['unknown', 'unknown', 'assistant.unknown.title'],
  ]) {
    await app.pressControl(t('assistant.newCommand'));
    await typeSentence(app, sentenceName);
    await captureState(app, name, messageKey);
  }
  await app.pressControl(t('assistant.transcript.correct'));
  await captureState(app, 'correction', 'assistant.transcript.correctionTitle');
  await app.pressControl(t('assistant.send'));

  await app.pressControl(t('assistant.history.title'));
  await captureState(app, 'history', 'assistant.statuses.parsed');
  await app.pressText(t('assistant.statuses.confirmed'));
  await captureState(app, 'confirmed', 'assistant.confirmed.title');
});

test('an expired trial', async ({ app }) => {
  await refuseMicrophone(app);
  await app.open((await createServerShop({ trialAgeDays: 91 })).owner);
  await app.pressControl(t('dashboard.voiceCommand'));
  await typeCommand(app, t('assistant.examples.new_customer'));
  await captureState(app, 'customer-read-only', 'assistant.transcript.unsaved');

  await app.pressControl(t('assistant.speakAgain'));
  await typeSentence(app, 'unmatchedCustomer');
  await captureState(app, 'customer-not-found', 'assistant.customerChoice.search');
});

test('a command that is being parsed', async ({ app }) => {
  await refuseMicrophone(app);
  await app.open((await createServerShop()).owner);
  // The handler never answers, so the request stays pending.
  await app.page.route('**/voice/parse', () => undefined);
  await app.pressControl(t('dashboard.voiceCommand'));
  await typeCommand(app, t('assistant.examples.new_sale'));
  await expect(app.getText(t('assistant.queue.parsing'))).toBeVisible();
  await app.captureScreen('assistant-parsing', { isMoving: true });
});
