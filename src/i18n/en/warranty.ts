export const warranty = {
  title: 'Warranty',
  order: 'Warranty order',
  endDate: 'Warranty ends',
  covered: 'This device is under warranty',
  until: 'until {{day}}',
  openOrder: 'Claim under warranty',
  openOriginal: 'Original order',
  reportText:
    'The work and the replaced parts are under warranty for {{monthCount, plural(noun: month)}} from delivery.',
  reportTextWithEnd:
    'The work and the replaced parts are under warranty for {{monthCount, plural(noun: month)}}, until {{day}}.',
  setting: {
    title: 'Warranty period',
    label: 'Period in months',
    hint: 'Printed on the service report, and applied to deliveries from now on. Enter 0 for no warranty.',
    period: '{{monthCount, plural(noun: month)}}',
    none: 'No warranty',
    invalid: 'Enter a whole number from 0 to {{maxCount}}.',
  },
};
