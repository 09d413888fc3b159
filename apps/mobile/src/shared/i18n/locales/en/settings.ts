export const settings = {
  title: 'Settings',
  account: 'Account',
  switchLounge: 'Switch lounge',
  chooseLounge: 'Choose a lounge',
  changePassword: 'Change password',
  device: 'This device',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  languages: {
    system: 'Automatic',
    en: 'English',
    es: 'Español',
  },
  sound: 'Verdict sound',
  soundHint: 'A short tone for Admit and Refuse',
  version: 'Loungeway {{version}}',
};
