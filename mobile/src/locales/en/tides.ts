export const tides = {
  title: 'Tides',
  trend: { rising: 'Rising', falling: 'Falling' },
  station: {
    distanceFromPosition: '{{distance}} from you',
    distanceFromPlace: '{{distance}} from {{place}}'
  },
  card: {
    title: 'Tide at {{station}}',
    high: 'High {{height}}',
    low: 'Low {{height}}',
    gap: 'Some tides are missing'
  },
  unavailable: {
    noStation: { title: 'No tide station near', message: 'Tides at a far station can differ from yours.' },
    notDownloaded: {
      title: 'Tides not downloaded',
      message: 'Open the app once with a signal and the next 45 days are saved on your phone.'
    },
    ended: { title: 'The tide table has ended', message: 'There are no later tides yet. Try again with a signal.' }
  }
}
