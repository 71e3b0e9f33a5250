export const settings = {
  preferences: 'Preferences',
  units: 'Units',
  screen: 'Screen',
  themes: { system: 'Follow phone', day: 'Day', night: 'Night' },
  staff: 'For editors',
  editorConsole: 'Editor console',
  helpAndPrivacy: 'Help and privacy',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your saved data is removed from this phone and stays in your account. You need a signal to sign in again.',
    pendingMessage_one:
      '{{count}} change is only on this phone and will be lost. To keep it, stay signed in until it is sent.',
    pendingMessage_other:
      '{{count}} changes are only on this phone and will be lost. To keep them, stay signed in until they are sent.'
  }
}
