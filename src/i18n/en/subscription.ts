export const subscription = {
  plans: 'Plans',
  trialRemaining: '<bold>{{dayCount, plural(noun: day)}}</bold> of your trial left',
  readOnly: 'Expired: records are read-only',
};
