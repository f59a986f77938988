import type { Device } from '@tezgah/domain';
import { parsePhone } from '../../../i18n/format';

/** The choice of a record that is typed in, in place of a stored record's id. */
export const NEW_RECORD = 'new';

const MIN_PHONE_DIGIT_COUNT = 4;
const NATIONAL_DIGIT_COUNT = 10;
const SEARCHABLE_NAME_PATTERN = /\p{L}{2}/u;

/** A complete number is looked up by its last ten digits, and a very short one not at all. */
export function toPhoneSearch(phoneText: string): string {
  const phone = parsePhone(phoneText);
  if (phone) return phone.slice(-NATIONAL_DIGIT_COUNT);
  const digits = phoneText.replace(/\D/g, '').replace(/^0+/, '');
  return digits.length < MIN_PHONE_DIGIT_COUNT ? '' : digits;
}

/** Beside a complete number the name is a new customer's, so it is not looked up. */
export function toNameSearch({ name, phone }: { name: string; phone: string }): string {
  return !parsePhone(phone) && SEARCHABLE_NAME_PATTERN.test(name) ? name : '';
}

/**
 * Returns the id of one of `candidates`, `NEW_RECORD`, or null while the user has to choose.
 * Without an applicable `choice`, a single candidate selects itself.
 */
export function resolveChoice(candidates: { id: string }[], choice: string | null): string | null {
  if (choice === NEW_RECORD || candidates.some(({ id }) => id === choice)) return choice;
  if (candidates.length > 1) return null;
  return candidates[0]?.id ?? NEW_RECORD;
}

/** A deleted device is offered only if the intake was started from it. */
export function listSelectableDevices(devices: Device[], initialDeviceId?: string): Device[] {
  return devices.filter(({ id, deleted }) => !deleted || id === initialDeviceId);
}
