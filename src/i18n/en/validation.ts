export const validation = {
  required: 'Fill in this field.',
  tooLong: 'Use at most {{maxLength}} characters.',
  email: 'Write the email as name@example.com.',
  phone: 'Include the area code: 0532 111 22 33.',
  taxIdLength: 'Enter a 10-digit tax number or an 11-digit national ID.',
  taxIdCheckDigit: 'This number is not valid. Check the digits.',
  negative: 'Leave out the minus sign.',
  zero: 'Enter a value above zero.',
  amount: {
    empty: 'Enter the amount.',
    invalid: 'Write the amount in digits: 1,250.50.',
    ambiguous: 'Use a comma for thousands and a point for kuruş: 1,250.50.',
    too_precise: 'Use at most two decimals.',
    too_large: 'Enter at most ₺100,000,000.',
  },
  quantity: {
    empty: 'Enter the quantity.',
    invalid: 'Write the quantity in digits: 2 or 1.5.',
    ambiguous: 'Write the quantity with no thousands separator.',
    too_precise: 'Use at most three decimals.',
    too_large: 'Enter at most 1,000,000.',
  },
};
