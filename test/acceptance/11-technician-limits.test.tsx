import { screen } from '@testing-library/react-native';
import { createCustomer } from '../../packages/domain/test/builders';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';

async function createTechnicianPhone() {
  return createOnlinePhone((await createServerShop()).technician);
}

it('hides Reports from a technician’s menu', async () => {
  await renderApp(await createTechnicianPhone());

  await pressControl('Menü', 'tab');

  await screen.findByText('Faturalar');
  expect(screen.queryByText('Raporlar')).toBeNull();
});

it('does not offer a technician to delete a customer', async () => {
  const phone = await createTechnicianPhone();
  const { id } = await createCustomer(phone);
  await renderApp(phone, 'CustomerDetail', { id });

  await pressControl('Diğer işlemler');

  await screen.findByText('Müşteriyi düzenle');
  expect(screen.queryByText('Müşteriyi sil')).toBeNull();
});
