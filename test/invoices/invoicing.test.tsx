import { act, screen, waitFor } from '@testing-library/react-native';
import { createSale } from '../../packages/domain/test/builders';
import { COMPANY_BUYER, createInvoice } from '../../packages/domain/test/invoiceBuilders';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

async function createOwnerPhone(shopOptions?) {
  return createOnlinePhone((await createServerShop(shopOptions)).owner);
}

async function openNewInvoice(phone, buyer?) {
  const { id } = await createInvoice(phone, await createSale(phone), buyer);
  await renderApp(phone, 'InvoiceDetail', { id });
}

async function openMenuOfAcceptedInvoice(buyer?) {
  const phone = await createOwnerPhone();
  await openNewInvoice(phone, buyer);
  await screen.findByText('Onaylandı');
  await pressControl('Diğer işlemler');
  return phone;
}

it('issues an offline draft once the phone has reconnected', async () => {
  const phone = await createOwnerPhone();
  phone.network.disconnect();
  await openNewInvoice(phone);
  await screen.findByText('Bağlantı gelince kendiliğinden gönderilecek.');

  await act(async () => phone.network.reconnect());

  expect(await screen.findByText('Onaylandı')).toBeOnTheScreen();
});

it('issues a waiting draft once the owner has entered the key', async () => {
  await openNewInvoice(await createOwnerPhone({ hasIntegratorKey: false }));
  await pressControl('Ayarları aç');
  await pressControl('Anahtarı gir');
  await enterText('Entegratör anahtarı', 'test-usta-teknik');

  await pressControl('Kaydet');
  await screen.findByText('Anahtar kaydedildi');
  await pressControl('Geri');

  expect(await screen.findByText('Onaylandı')).toBeOnTheScreen();
});

it('cancels an e-archive invoice after one question', async () => {
  await openMenuOfAcceptedInvoice();
  await pressControl('Faturayı iptal et');

  await pressControl('Faturayı iptal et');

  expect(await screen.findByText('İptal edildi')).toBeOnTheScreen();
});

it('shows why the integrator refuses to cancel an e-invoice', async () => {
  await openMenuOfAcceptedInvoice(COMPANY_BUYER);
  await pressControl('Faturayı iptal et');

  await pressControl('Faturayı iptal et');

  expect(await screen.findByText(/GİB portalından alıcının onayıyla/)).toBeOnTheScreen();
});

it('shares the XML', async () => {
  const { shareFile } = (await openMenuOfAcceptedInvoice()).platform.files;

  await pressControl('XML’i paylaş');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(new TextDecoder().decode(shareFile.mock.calls[0][0].bytes)).toContain(
    'YALNIZ BİN İKİ YÜZ TL',
  );
});
