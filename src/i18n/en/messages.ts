export const messages = {
  title: 'Send a message',
  text: 'Message',
  whatsApp: 'WhatsApp',
  sms: 'SMS',
  whatsAppMissing: 'WhatsApp is not installed on this phone. You can send the same message by SMS.',
  remind: 'Remind',
  readyOffer: 'The device is ready.',
  notify: 'Tell the customer',
  greeting: 'Hello {{name}},',
  tracking: 'Track it: {{url}}',
  amountDue: 'Amount due: {{amount}}',
  received: {
    label: 'Received',
    text: 'We have received your {{device}}. Your service code: {{code}}',
  },
  estimate: {
    label: 'Estimate',
    text: 'The estimate for your {{device}} is {{amount}} with VAT. Shall we go ahead?',
  },
  ready: {
    label: 'Ready',
    text: 'Your {{device}} is ready for collection.',
  },
  debt: {
    label: 'Debt reminder',
    text: 'Your account shows {{amount}} outstanding. Please settle it when you can.',
    textWithDeposit:
      'You have {{amount}} unpaid on account. Please settle it when you can.\nYour {{deposit}} deposit is separate, and comes off the repair in progress.',
  },
};
