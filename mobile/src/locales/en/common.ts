export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  loading: 'Loading',
  offline: 'Offline',
  notUpdated: 'Could not update',
  lastUpdated: 'Last updated {{age}}',
  disclaimerFooter: 'Advice only. Follow official warnings and your own judgment.',
  turnOnLocation: 'Turn on',
  region: 'Region',
  language: 'Language',
  advisoryTitle: 'Off {{landingCentre}}',
  failure: {
    unreachable: 'Could not reach Chakara. Check your signal and try again.',
    forbidden: 'Not allowed',
    rateLimited: 'Too many tries. Wait a while, then try again.',
    rejected: 'That was not accepted. Check it and try again.',
    serverError: 'Something went wrong on our side. Try again in a minute.'
  },
  tabs: { home: 'Home', map: 'Map', trips: 'Trips', records: 'Records', settings: 'Settings' },
  advisoryType: {
    pfz: 'Fishing zone',
    bloom: 'Algal bloom',
    current: 'Current',
    tide_note: 'Tide note',
    warning: 'Official warning',
    no_pfz: 'No fishing zones'
  },
  bloomSeverity: { low: 'Low', moderate: 'Moderate', high: 'High' },
  noZonesReason: {
    cloud_cover: 'Clouds hid the sea from the satellite.',
    fishing_ban: 'The fishing ban is on.'
  }
}
