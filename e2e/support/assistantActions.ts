import { t } from '../../src/i18n';

/** With no microphone, the browser's recorder simulates a sentence. Call it before `app.open`. */
export function removeMicrophone(app) {
  return app.page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
  });
}

/** Call it before `app.open`. */
export function refuseMicrophone(app) {
  return app.page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'audioinput' }];
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

/** Sends `text` from the assistant's opening screen. */
export async function typeCommand(app, text) {
  await app.enterText(t('assistant.typedCommand'), text);
  await app.pressControl(t('assistant.send'));
}
