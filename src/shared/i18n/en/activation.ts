export const activation = {
  title: 'Welcome to Turnout',
  subtitle: 'Your rotation, alarms and hours in one place.',
  modeLabel: 'New or existing account',
  activate: {
    label: 'Activate',
    code: 'Activation code',
    codeHint: 'From your depot’s administrator',
    offline: 'Connection needed to activate',
  },
  signIn: { label: 'Sign in', offline: 'Connection needed to sign in', forgotPassword: 'Forgot your password?' },
  expired: {
    title: 'Sign in again',
    bannerTitle: 'You were signed out.',
    bannerMessage: 'Your data is still on this phone and your alarms still ring.',
    stopAlarms: 'Stop alarms',
    stopAlarmsTitle: 'Stop your alarms?',
    stopAlarmsMessage:
      'No alarm will ring and the widgets will be empty until you sign in. Your data stays on this phone.',
  },
  reset: {
    title: 'Forgotten password',
    introductionTitle: 'Get a code by e-mail',
    introduction: 'It lets you set a new password. Your depot’s administrator can also give you one.',
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    codeTitle: 'Set a new password',
    codeIntroduction: 'Enter the code from the e-mail or from your depot’s administrator.',
    sentTitle: 'Check your e-mail.',
    sentMessage: 'If this address has an account, a code is on its way. It works once, for 30 minutes.',
    code: 'Reset code',
    submit: 'Save and sign in',
  },
};
