export const readers = {
  title: 'Devices',
  bluetoothReader: 'Bluetooth reader',
  wedgeHint: 'A reader that types like a keyboard needs no pairing here.',
  indicator: {
    connecting: 'Reader connecting',
    connected: 'Reader ready',
    disconnected: 'Reader disconnected',
  },
  disconnected: {
    title: '{{name}} is disconnected',
    message: 'Reconnecting every 10 seconds.',
  },
  accessErrors: {
    denied: {
      title: 'Bluetooth access is needed',
      message: 'To find readers, allow nearby devices and precise location.',
      action: 'Allow access',
    },
    blocked: {
      title: 'Bluetooth access is off',
      message: 'Allow it for Loungeway in Settings. Android also needs precise location.',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on in this device’s settings. Loungeway then carries on by itself.',
    },
    unsupported: {
      title: 'This device has no Bluetooth',
      message: 'Use the camera or a reader with a cable.',
    },
  },
  pairing: {
    idle: { title: 'No reader paired', message: 'Turn the reader on and keep it close by.' },
    finished: {
      title: 'No readers found',
      message:
        'Check that the reader is on, in Bluetooth LE mode and not connected to another device. On Android, turn Location on.',
    },
    failed: {
      title: 'The search stopped',
      message: 'Wait a moment and search again. On Android, check that Location is on.',
    },
    search: 'Search for readers',
    searchAgain: 'Search again',
    searching: 'Searching…',
    stop: 'Stop',
    found_one: '{{count}} device nearby',
    found_other: '{{count}} devices nearby',
    reader: 'Reader',
    otherDevice: 'Other device',
    strong: 'Strong signal',
    weak: 'Weak signal',
    pair: 'Pair',
    pairNamed: 'Pair {{name}}',
    failures: {
      unreachable: '{{name}} did not answer. Move it closer and try again.',
      unsupported:
        '{{name}} does not send scans that Loungeway can read. If it is a reader, switch it to Bluetooth LE serial or keyboard mode.',
    },
  },
  paired: {
    status: 'Status',
    statuses: { connecting: 'Connecting', connected: 'Connected', disconnected: 'Disconnected' },
    hints: {
      connecting: 'Looking for the reader',
      connected: 'Ready to scan on Front Desk',
      disconnected: 'Reconnecting every 10 seconds',
    },
    lastSeen: 'Last seen',
    reconnect: 'Reconnect',
  },
  forget: {
    action: 'Forget reader',
    title: 'Forget {{name}}?',
    message: 'This desk stops receiving its scans until you pair it again.',
    confirm: 'Forget',
  },
  lounge: {
    title: 'Other readers in this lounge',
    empty: 'Readers paired at other desks appear here.',
    lastSeen: 'Last seen {{age}}',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'It leaves this list until a desk connects to it again.',
  },
  test: {
    title: 'Test read',
    waiting: {
      title: 'Scan any document',
      message: 'See what the reader sends and how it is understood. No one is admitted.',
    },
    complete: 'Front Desk can validate this straight away.',
    incomplete: 'Front Desk asks for the remaining details.',
    paymentCard: {
      title: 'Payment card',
      message: 'Payment cards are not read by swiping. Enter the last four digits at the desk.',
    },
    unrecognised: {
      title: 'Not recognised',
      message: 'The reader works, but this is not a boarding pass, or a partner’s card or voucher.',
    },
    fields: {
      name: 'Name',
      partner: 'Partner',
      number: 'Reference',
      flight: 'Flight',
      route: 'Route',
      cabinAndSeat: 'Cabin and seat',
    },
    sources: { bleReader: 'From the Bluetooth reader', wedge: 'From a keyboard reader' },
    characters_one: '{{count}} character',
    characters_other: '{{count}} characters',
    withheld: 'Hidden, because it may contain payment card details.',
  },
};
