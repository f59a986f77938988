export const staff = {
  title: 'Staff',
  count: '{{memberCount, plural(noun: person)}}',
  name: 'Full name',
  lastSync: 'Synced: {{time}}',
  neverSynced: 'Not synced yet',
  inactive: 'Deactivated',
  ownerRights: 'Sees and manages everything, and cannot be deactivated.',
  technicianLimits:
    'A technician opens orders, sells and takes payments, but sees no reports or profit.',
  empty: {
    title: 'Add your team',
    message: 'Technicians that you invite work on the same records from their own phones.',
  },
  invite: 'Invite a technician',
  sendInvitation: 'Send the invitation',
  invited: 'Invited',
  invitationExpired: 'Expired',
  validUntil: 'Valid until {{day}}',
  invitationSent: 'Invitation sent',
  resend: 'Send the invitation again',
  revoke: 'Revoke the invitation',
  invitationRevoked: 'Invitation revoked',
  deactivate: 'Deactivate',
  deactivated: 'Access turned off',
  deactivation: {
    title: 'Deactivate {{name}}?',
    message:
      'They can no longer receive or send records. Their name stays on past orders, and you can reactivate them later.',
  },
  reactivate: 'Reactivate',
  reactivated: 'Access turned on',
};
