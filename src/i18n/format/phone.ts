import { isE164Phone } from '@tezgah/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const HOME_COUNTRY = 'TR';

/** Returns typed text as E.164, or null. A number with no country code is Turkish. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, HOME_COUNTRY);
  return phone?.isValid() && isE164Phone(phone.number) ? phone.number : null;
}

/** `0532 111 22 33`, or a foreign number in its international form. */
export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.country === HOME_COUNTRY
    ? phone.formatNational().replace(/[()]/g, '')
    : phone.formatInternational();
}
