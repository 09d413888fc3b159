export const auth = {
  signIn: {
    title: 'Welcome back',
    email: 'E-mail',
    password: 'Password',
    passwordRequired: 'Enter your password',
    submit: 'Sign in',
    invitation: 'I have an invitation code',
    forgotPassword: 'Forgot your password? Ask an administrator for a new code.',
  },
  errors: {
    wrongCredentials: 'Wrong credentials',
    accountDisabled: 'Account disabled',
    connectionNeeded: 'Connection needed to sign in',
  },
  sessionEnded: {
    expired: 'Your session has ended. Sign in again.',
    accountDisabled: 'Account disabled',
  },
  signOut: {
    action: 'Sign out',
    offlineTitle: 'Sign out while offline?',
    offlineMessage: 'No one can sign in on this device until it is back online.',
    pending_one: '{{count}} pending change stays on it and is sent after the next sign-in.',
    pending_other: '{{count}} pending changes stay on it and are sent after the next sign-in.',
    confirm: 'Sign out anyway',
  },
};
