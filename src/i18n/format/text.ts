import type { AppErrorCode } from '../../errors';
import { getLanguage, t } from '..';

const MAX_ROW_NOTE_LENGTH = 40;

/** Joins the parts that are present: `#1048 · 09:05`. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `#1048`, or "pending #" until the server has numbered the order or sale. */
export function formatDocumentNumber(number: number | null): string {
  return number === null ? t('common.pendingNumber') : `#${number}`;
}

export function formatError(code: AppErrorCode): string {
  return t(`errors.${code}`);
}

/** `textTransform` ignores the app's language, and would turn `i` into `I` in Turkish. */
export function toUpperCase(text: string, language = getLanguage()): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

/** Cuts `note` after `maxLength` code points. */
export function truncateNote(note: string | null, maxLength = MAX_ROW_NOTE_LENGTH): string | null {
  const characters = Array.from(note ?? '');
  if (characters.length <= maxLength) return note;
  return `${characters.slice(0, maxLength).join('')}…`;
}
