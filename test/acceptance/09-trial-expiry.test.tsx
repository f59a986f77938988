import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@tezgah/domain';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';

const READ_ONLY_BANNER = 'Süre doldu: kayıtlar salt okunur';

async function createExpiredPhone() {
  return createOnlinePhone((await createServerShop({ trialAgeDays: 91 })).owner);
}

afterEach(() => jest.restoreAllMocks());

it('shows a read-only banner', async () => {
  await renderApp(await createExpiredPhone());

  expect(await screen.findByText(READ_ONLY_BANNER)).toBeOnTheScreen();
});

it.each([
  ['Hızlı ekle', 'Tabs', { screen: 'Dashboard' }],
  ['Yeni', 'Tabs', { screen: 'WorkOrders' }],
  ['Yeni', 'Tabs', { screen: 'Customers' }],
  ['Yeni', 'Tabs', { screen: 'Stock' }],
  ['Yeni', 'Sales', {}],
  ['Gider ekle', 'CashBox', {}],
])('disables "%s" on %s %j', async (name, routeName, params) => {
  await renderApp(await createExpiredPhone(), routeName, params);

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

it('still exports the records', async () => {
  const phone = await createExpiredPhone();
  await renderApp(phone, 'Settings');
  await pressControl(/^Dışa aktar/);

  await pressControl('Excel dosyasını paylaş');

  await waitFor(() =>
    expect(phone.platform.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringMatching(/\.xlsx$/) }),
    ),
  );
});

it('stays read-only offline after the phone’s clock is turned back', async () => {
  const phone = await createExpiredPhone();
  phone.network.disconnect();
  const getRealTime = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - 30 * DAY_MS);

  await renderApp(await phone.restartApp());

  expect(await screen.findByText(READ_ONLY_BANNER)).toBeOnTheScreen();
});
