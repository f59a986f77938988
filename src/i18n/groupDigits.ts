/** Separates the thousands of an integer: `12.345` in Turkish, and `12,345` in English. */
export function groupDigits(digits: string, language: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, language === 'tr' ? '.' : ',');
}
