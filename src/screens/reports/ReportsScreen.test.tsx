import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSale } from '../../../packages/domain/test/builders';
import { createOfflinePhone, renderApp } from '../../../test/support/testPhone';
import { enterText, pressControl } from '../../../test/support/userActions';

/** Opens the week of 9 March 2026, which has one sale of 1,000 lira on its Tuesday. */
async function openWeekReport(shopOptions = {}) {
  const phone = await createOfflinePhone(shopOptions);
  phone.setTime('2026-03-10T09:00:00.000Z');
  await createSale(phone);
  phone.setTime(new Date().toISOString());
  await renderApp(phone, 'Reports', { range: { startDate: '2026-03-09', endDate: '2026-03-15' } });
  return phone;
}

function setChartWidth(chart, width) {
  return act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } }));
}

describe('the report', () => {
  it('describes its chart to a screen reader', async () => {
    await openWeekReport();

    expect(
      await screen.findByRole('img', {
        name: 'Ciro grafiği. En yüksek: 10 Mar 2026 Sal, ₺1.000,00',
      }),
    ).toBeOnTheScreen();
  });

  it('shows the amount of a touched bar', async () => {
    await openWeekReport();
    const chart = await screen.findByRole('img', { name: /^Ciro grafiği/ });
    await setChartWidth(chart, 328);

    await act(async () => fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 60 } }));

    expect(screen.getByText('9 Mar 2026 Pzt · ₺0,00')).toBeOnTheScreen();
  });

  it('draws valid paths at any width although some days have no turnover', async () => {
    await openWeekReport();
    const chart = await screen.findByRole('img', { name: /^Ciro grafiği/ });

    for (let width = 200; width < 210; width += 1) {
      await setChartWidth(chart, width);

      expect(chart.findAll(({ props }) => props.d?.includes('NaN')).length).toBe(0);
    }
  });

  it('shows the chart as a table', async () => {
    await openWeekReport();

    await pressControl('Tablo');

    expect(screen.getByLabelText('10 Mar 2026 Sal: ₺1.000,00')).toBeOnTheScreen();
  });

  it('says so when a preset has no turnover', async () => {
    await openWeekReport();

    await pressControl('Bugün', 'radio');

    expect(await screen.findByText(/^Bu dönemde ciro yok/)).toBeOnTheScreen();
  });

  it('charts a picked range of several months by month', async () => {
    await openWeekReport();
    await pressControl('Tarih');
    await pressControl(/^İlk gün/);
    await enterText('Picked day', '2026-01-01');

    await pressControl('Raporu göster');

    expect(await screen.findByText('En yüksek · Mart 2026 · ₺1.000,00')).toBeOnTheScreen();
  });

  it('is shared as a PDF', async () => {
    const { platform } = await openWeekReport();
    await pressControl('Raporu paylaş');

    await pressControl(/^PDF/);

    expect(platform.printer.sharePdf.mock.lastCall[0]).toMatchObject({
      fileName: 'İşletme raporu 9–15 Mar 2026.pdf',
      html: expect.stringContaining('₺1.000,00'),
    });
  });

  it('is shared as a workbook, also after the trial', async () => {
    const { platform } = await openWeekReport({ trialAgeDays: 91 });
    await pressControl('Raporu paylaş');

    await pressControl(/^Excel/);

    await waitFor(() => expect(platform.files.shareFile).toHaveBeenCalled());
    expect(platform.files.shareFile.mock.lastCall[0].name).toBe(
      'İşletme raporu 9–15 Mar 2026.xlsx',
    );
  });

  it('is not shown to a technician', async () => {
    await openWeekReport({ role: 'technician' });

    expect(await screen.findByText('Bu bölüm dükkan sahibine özel')).toBeOnTheScreen();
  });
});
