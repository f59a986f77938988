export const screenLock = {
  title: 'Screen lock',
  hint: 'PIN, password or pattern',
  reveal: 'Tap to reveal',
  privacy: 'Never printed, and erased when the order closes.',
  remove: 'Remove the lock',
  kinds: {
    pin: {
      name: 'PIN',
      label: 'PIN code',
      invalid: 'Enter the PIN in digits only.',
    },
    password: {
      name: 'Password',
      label: 'Device password',
      invalid: 'Enter the device’s password.',
    },
    pattern: {
      name: 'Pattern',
      label: 'Dot sequence',
      hint: 'Draw the pattern, or type its dots in order (1–9).',
      invalid: 'Join at least two different dots (1–9).',
    },
  },
};
