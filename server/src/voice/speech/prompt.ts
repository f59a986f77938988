import type { Language } from '../../mail/mail.service.js';

/** Whisper reads about 224 tokens of a prompt. This assumes a little over two characters each. */
const MAX_PROMPT_LENGTH = 480;

const TRADE_VOCABULARY: Record<Language, string> = {
  tr: 'İş emri, müşteri, iPhone 13, Samsung A54, Xiaomi, Arçelik, Vestel, batarya, şarj soketi, anakart, kombi, kılıf, kırılmaz cam, veresiye, havale, tahsilat, gider, kasa, ciro, brüt kâr, stok, 1.250 TL.',
  en: 'Work order, customer, iPhone 13, Samsung A54, Xiaomi, Arçelik, Vestel, charging port, screen protector, estimate, on account, expense, turnover, gross profit, receivables, stock, 1,250 lira.',
};

/**
 * Returns as many of `names` as fit, then the trade vocabulary. Whisper cuts a long prompt from
 * its start, so the first of `names` is placed last.
 */
export function createPrompt(language: Language, names: readonly string[]): string {
  let prompt = TRADE_VOCABULARY[language];
  for (const name of names) {
    const longerPrompt = `${name}, ${prompt}`;
    if (longerPrompt.length <= MAX_PROMPT_LENGTH) prompt = longerPrompt;
  }
  return prompt;
}
