export const subscription = {
  plans: 'Plans',
  trialRemaining: '<bold>{{dayCount, plural(noun: day)}}</bold> of your trial left',
  readOnly: 'Expired: records are read-only',
  renewalRemaining: '<bold>{{dayCount, plural(noun: day)}}</bold> of your subscription left',
  readOnlyTitle: 'Read-only',
  remaining: '{{dayCount, plural(noun: day)}} left',
  statuses: { trial: 'Trial', active: 'Subscribed', expired: 'Expired' },
  descriptions: {
    trial: 'Every feature is free until {{day}}. Nothing is deleted when the trial ends.',
    active: 'Your subscription covers your whole team until {{day}}.',
    expired:
      'Your access ended on {{day}}. Your records are kept: you can read and export them. Adding new ones needs a subscription.',
  },
  planName: '{{monthCount, plural(noun: month)}}',
  monthlyPrice: '{{amount}} a month',
  planTerms:
    'Prices include VAT. A plan covers the whole team, adds to your remaining time and does not renew automatically.',
  buy: 'Buy',
  restore: 'Restore purchase',
  ownerOnly: 'The owner manages the subscription.',
  transfer: {
    title: 'Waiting for your bank transfer',
    message:
      'Put the reference below in the transfer’s description. You get {{monthCount, plural(noun: month)}} when it arrives. Press and hold to copy.',
    accountHolder: 'Recipient',
    iban: 'IBAN',
    amount: 'Amount',
    reference: 'Reference',
  },
  results: {
    pending: 'Your order is waiting for the transfer',
    active: 'Your subscription is active',
    none: 'This shop has no active subscription.',
  },
};
