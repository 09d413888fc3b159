import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  account: 'Cuenta',
  switchLounge: 'Cambiar de sala',
  chooseLounge: 'Elegir una sala',
  changePassword: 'Cambiar la contraseña',
  device: 'Este dispositivo',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  languages: {
    system: 'Automático',
    en: 'English',
    es: 'Español',
  },
  sound: 'Sonido del resultado',
  soundHint: 'Un tono breve al admitir o rechazar',
  version: 'Loungeway {{version}}',
};
