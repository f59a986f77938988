import { screen } from '@testing-library/react-native';
import { createWorkOrder } from '../../packages/domain/test/builders';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

it('shows the returning-customer card with 0 past orders for a number typed another way', async () => {
  const { owner } = await createServerShop();
  await renderApp(await createOnlinePhone(owner), 'CustomerForm');
  await enterText('Ad soyad veya firma', 'Ayla Kaya');
  await enterText('Telefon', '0532 111 2233');
  await pressControl('Kaydet');
  await pressControl('Geri');
  await pressControl('İşler', 'tab');
  await pressControl('Yeni');

  await enterText('Telefon numarası', '5321112233');

  expect(await screen.findByText('Kayıtlı müşteri')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Ayla Kaya' })).toBeChecked();
  expect(screen.getByText('0 geçmiş iş')).toBeOnTheScreen();
});

it('opens the order of a returning customer with their number and three taps', async () => {
  const { owner, technician } = await createServerShop();
  const phone = await createOnlinePhone(owner);
  const { customerId, deviceId } = await createWorkOrder(phone);
  await renderApp(phone, 'Tabs', { screen: 'WorkOrders' });

  await pressControl('Yeni');
  await enterText('Telefon numarası', '5321112233');
  await screen.findByText('1 geçmiş iş');
  await pressControl('Şarj almıyor');
  await pressControl('İş emrini aç');

  await screen.findByText('İş emri #2');
  const otherClient = await openClient(technician);
  expect(await otherClient.listRecords('workOrders')).toContainEqual(
    expect.objectContaining({ number: 2, customerId, deviceId, fault: 'Şarj almıyor' }),
  );
});
