export const setup = {
  title: 'Set up your shop',
  subtitle: 'Every feature is free for {{dayCount}} days',
  ownerName: 'Your full name',
  name: 'Business name',
  phone: 'Shop phone',
  taxId: 'Tax number or national ID',
  taxOffice: 'Tax office',
  invoicePrefix: 'Invoice series prefix',
  invoicePrefixHint: 'The 3 letters that start your invoice numbers.',
  invalidPrefix: 'Enter exactly 3 letters: ABC.',
  submit: 'Open the shop',
  invitation: {
    message: 'This shop has invited you to its team. Accept to get its records on this phone.',
    accept: 'Accept the invitation',
    alternative: 'Or set up your own shop',
    loadFailed: 'Your invitations could not be checked.',
  },
};
