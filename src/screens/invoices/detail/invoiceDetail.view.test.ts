import { getFooterActions, formatStatusMessage } from './invoiceDetail.view';

it.each([
  ['accepted', null, ['viewPdf', 'sharePdf']],
  ['draft', null, ['viewPdf']],
  ['cancelled', null, ['viewPdf']],
  ['rejected', 'invoice_rejected', ['editBuyer', 'send']],
  ['draft', 'integrator_key_missing', ['viewPdf', 'openSettings']],
  ['queued', 'integrator_key_invalid', ['openSettings']],
])(
  'offers the owner of a %s invoice with the error %s %j',
  (status, errorCode, expectedActions) => {
    expect(getFooterActions({ status, errorCode }, true)).toEqual(expectedActions);
  },
);

it('does not offer the settings to a technician', () => {
  expect(getFooterActions({ status: 'draft', errorCode: 'integrator_key_missing' }, false)).toEqual(
    ['viewPdf'],
  );
});

it('says why a draft is not sent when the server has no integrator', () => {
  expect(
    formatStatusMessage({ status: 'draft', errorCode: 'integrator_not_configured' }, false),
  ).toBe('Bu sunucu bir entegratöre bağlı değil, fatura gönderilemiyor.');
});

it('says that an outage needs no action', () => {
  expect(
    formatStatusMessage({ status: 'queued', errorCode: 'integrator_unavailable' }, false),
  ).toBe('Entegratör şu anda yanıt vermiyor. Gönderim kendiliğinden yeniden denenecek.');
});
