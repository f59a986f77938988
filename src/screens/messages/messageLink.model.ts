/** Unlike a `wa.me` link, this scheme fails without WhatsApp instead of opening a browser. */
export function getWhatsAppUrl(phone: string, text: string): string {
  return `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(text)}`;
}

/** iOS takes the body after `&`, and Android after `?`. */
export function getSmsUrl(phone: string, text: string, platformName: string): string {
  return `sms:${phone}${platformName === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}
