import { screen, waitFor } from '@testing-library/react-native';
import { decodeSignature, MAX_ATTACHMENT_BYTES } from '@tezgah/domain';
import { createDevice } from '../../packages/domain/test/builders';
import { AppError } from '../../src/errors';
import { drawStroke } from '../support/drawStroke';
import { answerWithStatus, passRequest } from '../support/networkFaults';
import { TEST_PHOTO } from '../support/testCamera';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop, serverHttp } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

let shop;
let phone;

/** Each test starts offline, in a returning customer's intake with its optional section open. */
beforeEach(async () => {
  shop = await createServerShop();
  phone = await createOnlinePhone(shop.owner);
  const { customerId } = await createDevice(phone);
  await phone.syncNow();
  phone.network.disconnect();
  await renderApp(phone, 'WorkOrderIntake', { customerId });
  await screen.findByText('iPhone 13');
  await pressControl('Şarj almıyor');
  await pressControl('Kapora, fotoğraf, ekran kilidi, imza');
});

async function takePhoto() {
  await pressControl('Cihaz fotoğrafları');
  await pressControl('Fotoğraf çek');
  await pressControl('Tamam');
}

async function drawSignature() {
  await pressControl('Müşteri imzası');
  await drawStroke([10, 20], [200, 150]);
  await pressControl('İmzayı kaydet');
}

async function drawPattern() {
  await pressControl('Ekran kilidi');
  await pressControl('Desen', 'radio');
  await drawStroke([50, 50], [50, 250], [250, 250]);
  await pressControl('Kaydet');
}

async function saveIntake() {
  await pressControl('İş emrini aç');
  await screen.findByText('Cihaz teslim alındı');
}

async function shareReceipt() {
  const { sharePdf } = phone.platform.printer;
  await pressControl('Kabul fişini paylaş');
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.lastCall[0].html;
}

function waitUntilUploaded() {
  return waitFor(() => expect(screen.queryAllByText(/dosya yüklen/).length).toBe(0));
}

it('brings an offline intake to its receipt, a second client and the tracking page', async () => {
  await takePhoto();
  await drawSignature();
  await drawPattern();
  await saveIntake();
  const receiptHtml = await shareReceipt();
  await screen.findByText('2 dosya yüklenmeyi bekliyor.');

  phone.network.reconnect();
  await waitUntilUploaded();

  const { workspace, listRecords } = await openClient(shop.technician);
  const [photo, signature] = await listRecords('attachments');
  const trackingPage = await serverHttp.get(receiptHtml.match(/\/track\/[0-9a-f]{32}/)[0]);
  expect(receiptHtml).toContain('d="M10 20L200 150"');
  expect(await workspace.loadFile(photo.id)).toEqual(TEST_PHOTO);
  expect(decodeSignature(await workspace.loadFile(signature.id))).toBe('M10 20L200 150');
  expect(await listRecords('screenLocks')).toMatchObject([
    { credential: { kind: 'pattern', secret: '14789' } },
  ]);
  expect(trackingPage.data).toContain('<h1>Alındı</h1>');
});

it('explains a refused camera and keeps the intake', async () => {
  phone.platform.camera.requestPermission.mockResolvedValue(false);

  await pressControl('Cihaz fotoğrafları');

  expect(await screen.findByText('Kamera izni gerekli')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ayarları aç' })).toBeOnTheScreen();
  await pressControl('Kapat');
  expect(screen.getByDisplayValue('Şarj almıyor')).toBeOnTheScreen();
});

it('explains a missing WhatsApp and keeps the text for an SMS', async () => {
  const { openUrl } = phone.platform.links;
  openUrl.mockRejectedValueOnce(new AppError('link_unavailable', 'no app handles whatsapp'));
  await saveIntake();
  await pressControl('Mesaj gönder');
  await enterText('Mesaj', 'Bekleriz');

  await pressControl('WhatsApp');
  await screen.findByText(/WhatsApp yüklü değil/);
  await pressControl('SMS');

  expect(openUrl).toHaveBeenLastCalledWith('sms:+905321112233&body=Bekleriz');
});

it('shows a failed upload and sends its file on a retry', async () => {
  await takePhoto();
  await saveIntake();
  phone.network.handleRequest = answerWithStatus('/attachments', 500);
  phone.network.reconnect();
  await screen.findByText(/1 dosya yüklenemedi, bu telefonda duruyor/);

  phone.network.handleRequest = passRequest;
  await pressControl('Tekrar dene');
  await waitUntilUploaded();

  const { workspace, listRecords } = await openClient(shop.technician);
  const [photo] = await listRecords('attachments');
  expect(await workspace.loadFile(photo.id)).toEqual(TEST_PHOTO);
});

it.each([
  ['an oversized', /Dosya çok büyük/, MAX_ATTACHMENT_BYTES + 1],
  ['a non-image', /Bu dosya bir fotoğraf değil/, 100],
])('refuses %s file and keeps the earlier photo', async (_kind, expectedMessage, byteCount) => {
  await takePhoto();
  phone.platform.camera.takePhoto.mockResolvedValue(new Uint8Array(byteCount));

  await takePhoto();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('1 / 10 fotoğraf')).toBeOnTheScreen();
});
