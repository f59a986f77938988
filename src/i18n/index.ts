import { createInstance, type ParseKeys } from 'i18next';
import pluralize from 'pluralize';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { groupDigits } from './groupDigits';
import { tr } from './tr';

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type MessageKey = ParseKeys;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'tr',
  resources: { tr: { translation: tr }, en: { translation: en } },
  initAsync: false,
  // React escapes on screen, and the document templates escape by construction.
  interpolation: { escapeValue: false },
});

// `{{orderCount, plural(noun: order)}}` gives "1 order" or "2 orders". i18next's own plurals need
// Intl.PluralRules, which Hermes lacks, so no message has a variable named `count`.
i18n.services.formatter?.add(
  'plural',
  (value: string | number, _language, { noun }: { noun: string }) =>
    `${value} ${String(value) === '1' ? noun : pluralize(noun)}`,
);

type MessageValues = Record<string, string | number>;

/** Only a variable named `…Count` or `…Length` is grouped, so order numbers and years are not. */
function groupCounts(values: MessageValues): MessageValues {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      /(Count|Length)$/.test(name) ? groupDigits(String(value), getLanguage()) : value,
    ]),
  );
}

/** i18next resolves a key anew on every call, and lists and exports repeat the same few labels. */
const labelCache = new Map<MessageKey, string>();
i18n.on('languageChanged', () => labelCache.clear());

/** Translates into the current language. Screens are mounted anew when the language changes. */
export function t(key: MessageKey, values?: MessageValues): string {
  if (values) return i18n.t(key, { replace: groupCounts(values) });
  const label = labelCache.get(key) ?? i18n.t(key);
  labelCache.set(key, label);
  return label;
}

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'tr';
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}
