export const sync = {
  pendingCount: '{{pendingCount, plural(noun: change)}} waiting',
  conditions: {
    synced: { title: 'Up to date', message: 'All of your records are on the server.' },
    pending: { title: 'Sending', message: 'Your latest changes are on their way to the server.' },
    offline: {
      title: 'Offline',
      message:
        'Keep working. Your changes stay on this phone and are sent when the connection returns.',
    },
    failed: { title: 'Could not sync', message: '{{reason}} Your changes are kept on this phone.' },
    rejected: {
      title: '{{rejectedCount, plural(noun: change)}} rejected',
      message: 'The server did not save these. Read why, then send them again or discard them.',
    },
  },
  firstSync: {
    title: 'Getting your shop ready',
    message: 'Your records are being downloaded to this phone. After this you can work offline.',
    failed: 'Could not download your records',
  },
};
