import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  signIn: {
    title: 'Te damos la bienvenida',
    email: 'Correo electrónico',
    password: 'Contraseña',
    passwordRequired: 'Escribe tu contraseña',
    submit: 'Iniciar sesión',
    invitation: 'Tengo un código de invitación',
    forgotPassword: '¿Has olvidado la contraseña? Pide un código nuevo a un administrador.',
  },
  errors: {
    wrongCredentials: 'Credenciales incorrectas',
    accountDisabled: 'Cuenta desactivada',
    connectionNeeded: 'Se necesita conexión para iniciar sesión',
  },
  sessionEnded: {
    expired: 'Tu sesión ha terminado. Vuelve a iniciarla.',
    accountDisabled: 'Cuenta desactivada',
  },
  signOut: {
    action: 'Cerrar sesión',
    offlineTitle: '¿Cerrar sesión sin conexión?',
    offlineMessage: 'Nadie podrá iniciar sesión en este dispositivo hasta que vuelva la conexión.',
    pending_one:
      '{{count}} cambio pendiente se conserva y se enviará tras el próximo inicio de sesión.',
    pending_other:
      '{{count}} cambios pendientes se conservan y se enviarán tras el próximo inicio de sesión.',
    confirm: 'Cerrar sesión igualmente',
  },
};
