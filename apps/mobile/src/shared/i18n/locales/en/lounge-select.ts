export const loungeSelect = {
  title: 'Choose your lounge',
  signedInAs: 'Signed in as {{name}}',
  seats_one: '{{count}} seat',
  seats_other: '{{count}} seats',
  current: 'Current',
  noLocation: 'No location',
  notConfigured: 'Lounge not configured – contact administrator',
  locationNeeded: 'The desk opens once this lounge has a location.',
  setLocation: 'Set location',
  administration: 'Administration',
  empty: {
    title: 'No lounge yet',
    adminMessage: 'Add a lounge, or assign yourself to one, to open its desk.',
    staffMessage: 'Ask an administrator to assign you to a lounge.',
    setUp: 'Set up a lounge',
    checkAgain: 'Check again',
  },
  location: {
    accuracy: 'Accuracy ({{limit}} or better)',
    meters: '{{meters}} m',
    quality: {
      searching: 'Finding your position',
      coarse: 'Not accurate enough',
      accurate: 'Accurate enough',
    },
    latitude: 'Latitude',
    longitude: 'Longitude',
    radius: 'Lounge radius',
    save: 'Save location',
    saved: 'Location of {{name}} saved',
    replacesSaved: 'This lounge already has a location. Saving replaces it.',
    advice:
      'The signal is weak here. Move next to a window, or sign in on a phone and set the location from there.',
    privacy: 'Stand inside the lounge. Your location is used on this screen only.',
    unavailable: {
      title: 'Position unavailable',
      message: 'Turn on location services on this device, then try again.',
    },
    denied: {
      title: 'Location access is off',
      message:
        'In the device’s Settings, open Loungeway, then Location, and allow precise location while using the app.',
      allow: 'Allow location',
    },
  },
};
