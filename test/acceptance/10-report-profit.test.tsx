import { screen } from '@testing-library/react-native';
import { addCashEntry, createSale } from '../../packages/domain/test/builders';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop } from '../support/testServer';
import { pressControl } from '../support/userActions';

async function openTodayReport(phone) {
  await renderApp(phone, 'Tabs', { screen: 'Menu' });
  await pressControl(/^Raporlar/);
  await pressControl('Bugün', 'radio');
  await screen.findByRole('img', { name: /^Ciro grafiği. En yüksek: \d\d:00/ });
}

describe('report profit', () => {
  it('reports a sale of 1,000 at cost 600 and an expense of 100', async () => {
    const phone = await createOnlinePhone((await createServerShop()).owner);
    await createSale(phone, { lines: [{ unitPrice: 100_000, unitCost: 60_000 }] });
    await addCashEntry(phone, { amount: 10_000 });
    await phone.syncNow();

    await openTodayReport(phone);

    expect(screen.getByLabelText('Ciro: ₺1.000,00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Brüt kâr: ₺400,00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net kâr: ₺300,00')).toBeOnTheScreen();
  });

  it("adds a technician's sale to the owner's open report after a pull", async () => {
    const shop = await createServerShop();
    const phone = await createOnlinePhone(shop.owner);
    await renderApp(phone, 'Reports');
    await screen.findByLabelText('Brüt kâr: ₺0,00');
    const technician = await openClient(shop.technician);
    await createSale(technician, {
      lines: [{ qty: 3000, unitPrice: 10_000, unitCost: 6000 }],
      payments: [{ amount: 36_000 }],
    });
    await technician.syncNow();

    await phone.syncNow();

    expect(await screen.findByLabelText('Maliyet: −₺180,00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Brüt kâr: ₺120,00')).toBeOnTheScreen();
  });
});
