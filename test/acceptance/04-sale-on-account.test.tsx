import { screen } from '@testing-library/react-native';
import { createCustomer, createStockItem } from '../../packages/domain/test/builders';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

async function sellOnAccount() {
  await pressControl('Ürün ara');
  await pressControl(/Kulaklık/);
  await pressControl('Veresiye', 'radio');
  await pressControl('Müşteri seç');
  await pressControl(/Ayla Kaya/);
  await pressControl('Satışı tamamla');
  await screen.findByText('Satış tamamlandı');
}

async function collectFromReceipt(amount) {
  await pressControl(/₺600,00 borç/);
  await pressControl('Tahsilat yap');
  await enterText('Alınan tutar', amount);
  await pressControl('Tahsilatı kaydet');
}

it('leaves 300 owed and 300 in the cash box after 500 + VAT on account and 300 in cash', async () => {
  const { owner, technician } = await createServerShop();
  const phone = await createOnlinePhone(owner);
  await createCustomer(phone, { name: 'Ayla Kaya' });
  await createStockItem(phone, { name: 'Kulaklık', sellPrice: 50_000, vatRate: 20 });
  await renderApp(phone, 'NewSale');

  await sellOnAccount();
  await collectFromReceipt('300');

  expect(await screen.findByLabelText('Borcu: ₺300,00')).toBeOnTheScreen();
  await phone.syncNow();
  const otherClient = await openClient(technician);
  expect(await otherClient.listRecords('customers')).toMatchObject([{ balance: 30_000 }]);
  expect(await otherClient.listRecords('cashBoxes')).toMatchObject([
    { cash: 30_000, card: 0, transfer: 0 },
  ]);
});
