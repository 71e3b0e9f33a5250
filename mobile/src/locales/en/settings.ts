export const settings = {
  profile: 'Profile',
  landingCentreHint: 'Distances and bearings to fishing zones are measured from your landing centre.',
  preferences: 'Preferences',
  units: 'Units',
  screen: 'Screen',
  themes: { system: 'Follow phone', day: 'Day', night: 'Night' },
  staff: 'For editors',
  editorConsole: 'Editor console',
  helpAndPrivacy: 'Help and privacy',
  disclaimer: 'Safety disclaimer',
  disclaimerAccepted: 'Accepted by you',
  privacy: {
    title: 'Privacy and data sources',
    accountTitle: 'Your details',
    accountText: 'Chakara keeps your e-mail address, name, landing centre, settings and the requests you send.',
    recordsTitle: 'Your records are yours alone',
    recordsText: 'Boats, trips and catches are saved on this phone and in your account. No other user can see them.',
    locationTitle: 'Your location',
    locationText:
      'It is used only while the app is open. A forecast uses it rounded to about 5 km. An exact position is kept only when you save it.',
    sharingTitle: 'Nothing is shared or sold',
    sharingText: 'Your data is encrypted on this phone and on its way to Chakara. The app talks to no other service.',
    diagnosticsTitle: 'How the app is running',
    diagnosticsText: 'Start-up times and crash reports are kept for 30 days, without your name, position or records.',
    version: 'Chakara version {{version}}'
  },
  credits: {
    title: 'Data sources',
    advisories: 'Advisories',
    advisoriesText: 'Each advisory names the agency that issued it.',
    weather: 'Weather and waves',
    tides: 'Tides',
    tidesText: 'Each station names its source. Predictions use {{source}}.',
    boundaries: 'Sea boundaries',
    boundariesText: 'From published treaties and awards. Not all are drawn, and the lines have no legal value.',
    fontsAndIcons: 'Fonts and icons'
  },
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
