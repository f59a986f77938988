import { act, screen } from '@testing-library/react-native';
import { createCustomer } from '../../packages/domain/test/builders';
import { answerWithStatus } from '../support/networkFaults';
import { createEmail, pasteMailedCode, signInWithCode } from '../support/signInActions';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { createServerShop, serverHttp } from '../support/testServer';
import { enterText, pressControl } from '../support/userActions';

describe('staff', () => {
  it('lists an invitation that the owner has sent', async () => {
    const { owner } = await createServerShop();
    await renderApp(await createOnlinePhone(owner), 'Staff');
    await pressControl('Teknisyen davet et');
    await enterText('Ad soyad', 'Deniz Er');
    await enterText('E-posta', createEmail());

    await pressControl('Daveti gönder');

    expect(await screen.findByText('Davet edildi')).toBeOnTheScreen();
  });

  it('gives an invitee the shop’s records with no setup', async () => {
    const email = createEmail();
    const ownerClient = await openClient((await createServerShop()).owner);
    await createCustomer(ownerClient);
    await ownerClient.api.request('post', '/staff/invitations', {
      body: { email, name: 'Deniz Er' },
    });
    await renderApp(await createOnlinePhone());
    await signInWithCode(email);

    await pressControl('Daveti kabul et');

    await pressControl('Müşteriler', 'tab');
    expect(await screen.findByText('Ayla Kaya')).toBeOnTheScreen();
  });

  it('lets the owner deactivate a technician after one question', async () => {
    const { owner } = await createServerShop();
    await renderApp(await createOnlinePhone(owner), 'Staff');
    await pressControl(/Can Aydın/);
    await pressControl('Erişimini kapat');

    await pressControl('Erişimini kapat');

    expect(await screen.findByText('Erişimi kapalı')).toBeOnTheScreen();
  });

  it('takes a deactivated technician out of the shop at the next sync', async () => {
    const { owner, technician } = await createServerShop();
    const phone = await createOnlinePhone(technician);
    await renderApp(phone);
    const path = { id: technician.account.membership.memberId };
    await (
      await openClient(owner)
    ).api.request('patch', '/staff/members/{id}', { path, body: { active: false } });

    await act(() => phone.syncNow());

    expect(await screen.findByText('Dükkan sahibi erişiminizi kapattı.')).toBeOnTheScreen();
  });
});

describe('a subscription', () => {
  async function openExpiredShop() {
    const { owner } = await createServerShop({ trialAgeDays: 91 });
    const phone = await createOnlinePhone(owner);
    await renderApp(phone, 'Subscription');
    return { phone, ...owner.account.membership };
  }

  it('shows the reference of the bank transfer after a purchase', async () => {
    await openExpiredShop();

    await pressControl('Satın al');

    expect(await screen.findByText(/^TZG\d{10}$/)).toBeOnTheScreen();
  });

  it('is restored once the server has granted it', async () => {
    const { businessId } = await openExpiredShop();
    await serverHttp.put('/dev/entitlement', { businessId, status: 'active' });

    await pressControl('Satın alımı geri yükle');

    expect(await screen.findByText('Abone')).toBeOnTheScreen();
  });

  it('stays expired, with a message, when the store fails', async () => {
    const { phone } = await openExpiredShop();
    phone.network.handleRequest = answerWithStatus('/subscription/orders', 503);

    await pressControl('Satın al');

    await screen.findByText('Sunucuda bir sorun var. Biraz sonra tekrar deneyin.');
    expect(screen.getByText('Süre doldu')).toBeOnTheScreen();
  });
});

describe('deleting an account', () => {
  it.each([
    ['owner', 'Dükkanı ve hesabımı sil'],
    ['technician', 'Hesabımı sil'],
  ])('erases the database on the phone of the %s', async (role, buttonLabel) => {
    const session = (await createServerShop())[role];
    const phone = await createOnlinePhone(session);
    await renderApp(phone, 'AccountDeletion');
    await pressControl('Doğrulama kodu gönder');
    await pasteMailedCode(session.account.email);

    await pressControl(buttonLabel);

    await screen.findByText('Hesabınız silindi');
    expect(phone.platform.sqlite.databases.size).toBe(0);
  });
});
