import { screen } from '@testing-library/react-native';
import { createStockItem, createWorkOrder } from '../../packages/domain/test/builders';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

/** Adds 2 of an item with 5 in stock to an order. `openSyncedClient` shows what the server has. */
async function addTwoParts() {
  const { owner, technician } = await createServerShop();
  const phone = await createOnlinePhone(owner);
  await createStockItem(phone, { name: 'iPhone 13 ekran', qty: 5000 });
  const { id } = await createWorkOrder(phone);
  await renderApp(phone, 'WorkOrderDetail', { id });
  await pressControl('Parça veya işçilik ekle');
  await pressControl('Stoktan parça');
  await pressControl('iPhone 13 ekran');
  await enterText('Miktar', '2');
  await pressControl('Ekle');
  await screen.findByLabelText('Toplam: ₺2.400,00');

  async function openSyncedClient() {
    await phone.syncNow();
    return openClient(technician);
  }
  return { openSyncedClient };
}

it('lowers the stock from 5 to 3 when 2 are added to an order', async () => {
  const { openSyncedClient } = await addTwoParts();

  const client = await openSyncedClient();

  expect(await client.listRecords('stockItems')).toMatchObject([{ qty: 3000 }]);
});

it('restores the stock to 5 with a second move when the line is removed', async () => {
  const { openSyncedClient } = await addTwoParts();

  await pressControl('iPhone 13 ekran');
  await pressControl('Satırı çıkar');
  await pressControl('İş emrinden çıkar');

  await screen.findByText('Satır çıkarıldı');
  const client = await openSyncedClient();
  const moves = await client.listRecords('stockMoves');
  expect(await client.listRecords('stockItems')).toMatchObject([{ qty: 5000 }]);
  expect(moves.filter(({ reason }) => reason === 'work_order')).toMatchObject([
    { delta: -2000 },
    { delta: 2000 },
  ]);
});
