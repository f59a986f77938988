import { screen } from '@testing-library/react-native';
import { createWorkOrder } from '../../packages/domain/test/builders';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';

/** Opens an order with no connection, in a shop whose last order is number 1. */
async function createOfflineOrder() {
  const phone = await createOnlinePhone((await createServerShop()).owner);
  const { customerId } = await createWorkOrder(phone);
  await phone.syncNow();
  phone.network.disconnect();
  await renderApp(phone, 'WorkOrderIntake', { customerId });
  await screen.findByText('1 geçmiş iş');
  await pressControl('Şarj almıyor');
  await pressControl('İş emrini aç');
  await screen.findByText('Cihaz teslim alındı');
  return phone;
}

it('shows a pending number while the phone is offline', async () => {
  await createOfflineOrder();

  expect(screen.getByRole('heading', { name: 'No bekleniyor' })).toBeOnTheScreen();
});

it('gives the order the next number after reconnecting', async () => {
  const phone = await createOfflineOrder();

  phone.network.reconnect();

  expect(await screen.findByText('İş emri #2')).toBeOnTheScreen();
});

it('clears the sync badge after reconnecting', async () => {
  const phone = await createOfflineOrder();
  await pressControl('Geri');
  await screen.findByLabelText('Eşitleme: Çevrimdışı · 1 kayıt bekliyor');

  phone.network.reconnect();

  expect(await screen.findByLabelText('Eşitleme: Her şey güncel')).toHaveTextContent('');
});
