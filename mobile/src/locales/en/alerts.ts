export const alerts = {
  title: 'Alerts',
  off: 'Off',
  regionCount_one: '{{count}} region',
  regionCount_other: '{{count}} regions',
  denied: 'Notifications are off for Chakara, so you get no alerts.',
  openSettings: 'Turn on',
  contentTitle: 'Alerts you get',
  contentText: 'Official warnings, high algal blooms and new fishing zones.',
  timingTitle: 'Alerts can come late',
  timingText:
    'They need a signal, and your phone decides when to check: every 15 minutes at best. Always open Chakara before you leave.',
  regions: 'Regions',
  pending: 'Saved on phone. It takes effect when you have a signal.',
  channels: { warnings: 'Warnings', zones: 'Fishing zones' },
  notification: {
    pfz: {
      title_one: '{{count}} new fishing zone',
      title_other: '{{count}} new fishing zones',
      body: 'See where to fish in {{region}}.'
    },
    high_bloom: { title: 'High algal bloom', body: 'See the affected area in {{region}}.' },
    warning: { title: 'Official warning', body: 'Read the warning for {{region}} before you go to sea.' }
  }
}
