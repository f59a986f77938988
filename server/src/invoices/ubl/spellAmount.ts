import { KURUS_PER_LIRA } from '@tezgah/domain';
import { toCardinal } from 'n2words/tr-TR';

/** Returns an `amount` of kuruş as an invoice states it: `YALNIZ BİN İKİ YÜZ TL ELLİ KURUŞ`. */
export function spellAmount(amount: number): string {
  const kurus = amount % KURUS_PER_LIRA;
  const liraText = `yalnız ${toCardinal((amount - kurus) / KURUS_PER_LIRA)} TL`;
  const text = kurus === 0 ? liraText : `${liraText} ${toCardinal(kurus)} kuruş`;
  return text.toLocaleUpperCase('tr');
}
