import { getSmsUrl, getWhatsAppUrl } from './messageLink.model';

it('encodes the text of a WhatsApp link', () => {
  expect(getWhatsAppUrl('+905321112233', 'A&B #1')).toBe(
    'whatsapp://send?phone=905321112233&text=A%26B%20%231',
  );
});

it.each([
  ['ios', 'sms:+905321112233&body=A%26B'],
  ['android', 'sms:+905321112233?body=A%26B'],
])('writes the SMS link for %s as %s', (platformName, expected) => {
  expect(getSmsUrl('+905321112233', 'A&B', platformName)).toBe(expected);
});
