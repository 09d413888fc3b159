export const navigation = {
  destinations: {
    desk: {
      label: 'Desk',
      title: 'Front Desk',
      description: 'Scan and admit customers',
    },
    'in-lounge': {
      label: 'In Lounge',
      title: 'In Lounge',
      description: 'Customers inside now',
    },
    flights: {
      label: 'Flights',
      title: 'Flights',
      description: 'Departures of customers inside',
    },
    search: {
      label: 'Search',
      title: 'Search',
      description: 'Find any visit',
    },
    traffic: {
      label: 'Traffic',
      title: 'Traffic',
      description: 'Admissions and occupancy by hour',
    },
    review: {
      label: 'Review',
      title: 'Review',
      description: 'Flagged visits awaiting a decision',
    },
    partners: {
      label: 'Partners',
      title: 'Partners',
      description: 'Contracts and vouchers',
    },
    billing: {
      label: 'Billing',
      title: 'Billing',
      description: 'Monthly statements',
    },
    lounges: {
      label: 'Lounges',
      title: 'Lounges',
      description: 'Capacity, time zone and location',
    },
    users: {
      label: 'Users',
      title: 'Users',
      description: 'Staff, roles and invitations',
    },
    audit: {
      label: 'Audit log',
      title: 'Audit log',
      description: 'Who changed what, and when',
    },
    'accepted-partners': {
      label: 'We accept',
      title: 'Who we accept',
      description: 'Partners and their documents',
    },
    devices: {
      label: 'Devices',
      title: 'Devices',
      description: 'Pair and test document readers',
    },
    sync: {
      label: 'Sync',
      title: 'Sync',
      description: 'Connection and pending changes',
    },
    settings: {
      label: 'Settings',
      title: 'Settings',
      description: 'Lounge, language, sign out',
    },
    more: {
      label: 'More',
      title: 'More',
      description: 'All other screens',
    },
  },
  groups: {
    desk: 'This lounge',
    administration: 'Administration',
    device: 'This device',
  },
  labelWithReviewCount: '{{label}}, {{reviewCount}} flagged',
  account: 'Settings, signed in as {{name}}',
  notFound: {
    title: 'This screen does not exist',
    message: 'The link may be out of date.',
    action: 'Go to the start',
  },
  crash: {
    title: 'This screen stopped working',
    message: 'Visits already recorded are safe and will still be sent.',
  },
};
