import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer } from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText } from '../../../test/support/userActions';
import { CustomerCard } from './components/CustomerCard';

jest.mock('./components/CustomerCard', () => ({
  CustomerCard: jest.fn(jest.requireActual('./components/CustomerCard').CustomerCard),
}));

it('renders each of 11 visible rows at most three times for a keystroke', async () => {
  const phone = await createOfflinePhone();
  await createCustomer(phone, { name: 'Ayla Kaya' });
  for (let index = 0; index < 10; index += 1)
    await createCustomer(phone, { name: `Mehmet ${index}` });
  await renderApp(phone, 'Tabs', { screen: 'Customers' });
  await screen.findByText('Ayla Kaya');
  CustomerCard.mockClear();

  await enterText('Ad veya telefon', 'm');
  await waitFor(() => expect(screen.queryByText('Ayla Kaya')).not.toBeOnTheScreen());

  expect(CustomerCard.mock.calls.length).toBeLessThanOrEqual(33);
});
