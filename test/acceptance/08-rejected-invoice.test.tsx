import { screen } from '@testing-library/react-native';
import { createSale } from '../../packages/domain/test/builders';
import { setIntegratorMode } from '../support/invoices';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';

async function issueRejectedInvoice() {
  const { owner } = await createServerShop();
  await setIntegratorMode(owner, 'reject');
  const phone = await createOnlinePhone(owner);
  await renderApp(phone, 'SaleDetail', { id: (await createSale(phone)).id });
  await pressControl(/^Fatura kes/);
  await pressControl('Faturayı kes');
  return { owner, phone };
}

it('shows a rejected invoice with its error, and offers a retry', async () => {
  await issueRejectedInvoice();

  expect(await screen.findByText('Reddedildi')).toBeOnTheScreen();
  expect(screen.getByText('Alıcının adresi doğrulanamadı.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tekrar gönder' })).toBeEnabled();
});

it('ends the retry accepted, with the same number', async () => {
  const { owner, phone } = await issueRejectedInvoice();
  await screen.findByText('Reddedildi');
  const [{ number }] = await phone.listRecords('invoices');
  await setIntegratorMode(owner, 'accept');

  await pressControl('Tekrar gönder');

  await screen.findByText('Onaylandı');
  expect(await phone.listRecords('invoices')).toMatchObject([{ status: 'accepted', number }]);
});
