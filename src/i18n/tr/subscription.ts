export const subscription = {
  plans: 'Planlar',
  trialRemaining: 'Denemenin bitmesine <bold>{{dayCount}} gün</bold> var',
  readOnly: 'Süre doldu: kayıtlar salt okunur',
};
