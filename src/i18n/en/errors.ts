export const errors = {
  network_unavailable: 'The server cannot be reached. Check your connection.',
  timeout: 'The server took too long to answer. Try again.',
  storage_full: 'Not saved: the phone’s storage is full. Free some space and try again.',
  link_unavailable: 'No app on this phone can open that.',
  unexpected: 'Something went wrong. Try again.',

  invalid_input: 'The details entered are not valid.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'Only the shop’s owner can do this.',
  not_found: 'The record that this needs was not found.',
  already_exists: 'This record already exists.',
  payload_too_large: 'The data sent is too large.',
  rate_limited: 'Too many attempts. Try again in a few minutes.',
  internal_error: 'The server has a problem. Try again shortly.',

  wrong_code: 'Wrong code. Check the one in the email.',
  code_expired: 'This code is no longer valid. Ask for a new one.',
  wrong_credentials: 'Wrong email or password. You can also sign in with a code.',
  mail_unavailable: 'The email could not be sent. Try again shortly.',

  read_only: 'Your access has expired. Adding records needs a subscription.',
  setup_required: 'Your account does not belong to a shop.',
  member_inactive: 'The shop’s owner has turned off your access.',
  already_member: 'This account already belongs to a shop.',
  invitation_not_found: 'This invitation is no longer valid.',
  billing_not_configured: 'Subscriptions are not on sale at the moment.',

  amount_too_large: 'The total is above the limit of ₺100,000,000.',
  too_many_lines: 'A document can have at most 200 lines.',
  customer_required: 'Choose a customer to put this on account.',
  customer_has_balance:
    'A customer with debt or an advance cannot be deleted. Settle the account first.',
  customer_has_open_order: 'A customer with an open work order cannot be deleted.',
  device_has_open_order: 'A device with an open work order cannot be deleted.',
  order_closed: 'This work order has been delivered or cancelled.',
  invalid_status_change: 'The work order cannot go back from its status.',
  payment_required: 'Take the payment or put the rest on account before delivery.',
  return_exceeds_sale: 'You cannot return more than was sold.',
  expense_limit_exceeded: 'The amount is above the expense limit that the owner set.',
  void_not_allowed: 'You can void only your own entries from today.',
  not_voidable: 'This entry cannot be voided on its own.',

  speech_not_configured:
    'Speech recognition is not set up on this server. You can type the command.',
  speech_unavailable: 'Speech recognition is not answering right now.',
  invalid_audio: 'The recording could not be read. Record it again.',
  recording_too_long: 'A recording can last at most 60 seconds.',
};
