export const sync = {
  title: 'Sync',
  pendingBadge: 'Pending',
  indicator: {
    label: 'Sync: {{status}}',
    storageFailure: 'Can’t save',
    attention_one: '{{count}} needs attention',
    attention_other: '{{count}} need attention',
    offline: 'Offline',
    offlinePending: 'Offline · {{count}} pending',
    pending: '{{count}} pending',
    syncing: 'Syncing',
    failed: 'Can’t sync',
    synced: 'Synced',
  },
  summary: {
    synced: { title: 'Up to date', message: 'Everything from this device has reached the server.' },
    pending: { title: 'Sending', message: 'Carry on at the desk. Nothing will be lost.' },
    retrying: {
      title: 'Waiting for the server',
      message:
        'The server isn’t taking changes right now. They are safe here and will be sent again.',
    },
    held: {
      title: 'Waiting for permission',
      message:
        'Some changes can only be sent by someone who works at their lounge. They are safe here until that person signs in.',
    },
    offline: {
      title: 'Offline',
      message: 'Carry on at the desk. Changes are saved here and sent when the connection is back.',
    },
    downloading: {
      title: 'Getting this lounge ready',
      message: 'Downloading its contracts, vouchers and today’s visits.',
    },
    neverSynced: {
      title: 'Not synced yet',
      message: 'This lounge’s contracts and visits couldn’t be downloaded. Check the connection.',
    },
    outdated: {
      title: 'Not up to date',
      message: 'The latest changes couldn’t be downloaded. This device keeps trying.',
    },
    attention: {
      title: 'Some changes need you',
      message: 'They are kept on this device until you decide. Everything else is sent as usual.',
    },
    storageFailure: {
      title: 'This device can’t save',
      message: 'Its storage may be full. Free some space, or use another desk for now.',
    },
  },
  lastSync: 'Last sync',
  never: 'Never',
  liveUpdates: 'Live updates',
  liveOn: 'On',
  liveOff: 'Off',
  waitingToSend: 'Waiting to send',
  syncNow: 'Sync now',
  sections: { attention: 'Needs attention', pending: 'Pending' },
  empty: {
    title: 'Nothing waiting',
    message:
      'Admissions and check-outs made without a connection are listed here until they are sent.',
  },
  writes: {
    admitted: 'Admission',
    refused: 'Refusal',
    overridden: 'Override',
    checkOut: 'Check-out',
    reopen: 'Let back in',
    addGuests: 'Guest added',
  },
  otherLounge: 'Other lounge',
  rejections: {
    periodClosed:
      'The billing month of this visit is closed. Ask an administrator to bill the guest.',
    visitNotFound: 'The server doesn’t have this visit. Retry its admission first.',
    visitVoid: 'An administrator voided this visit.',
    visitNotOpen: 'The customer is no longer in the lounge.',
    stayEnded: 'The customer’s stay had already ended.',
    invalidInput: 'The server couldn’t accept these details.',
    serverError: 'The server failed on this change five times.',
    other: 'The server didn’t accept this change.',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    message:
      '“{{write}}” for {{name}} will be deleted from this device. It will never be recorded or billed.',
  },
  unreadable: {
    title_one: '{{count}} saved change can’t be read',
    title_other: '{{count}} saved changes can’t be read',
    message:
      'Close and reopen the app. If this message stays, a supervisor can discard the damaged data.',
    discardTitle_one: 'Discard the unreadable change?',
    discardTitle_other: 'Discard {{count}} unreadable changes?',
    discardMessage:
      'Damaged data will be deleted from this device and never recorded or billed. Check In Lounge for anyone who is missing, and scan them again.',
  },
  question: {
    open: 'Decide',
    explanation: 'The app closed at {{time}}, before this reached the server.',
    admitted: 'Did {{name}} go into the lounge?',
    overridden: 'Did {{name}} go into the lounge?',
    refused: 'Was {{name}} turned away?',
    reopen: 'Did {{name}} go back into the lounge?',
    addGuests: 'Did a guest join {{name}}?',
    checkOut: 'Did {{name}} leave the lounge?',
    yes: 'Yes, record it',
    no: 'No, discard it',
  },
};
