export const tides = {
  title: 'Tides',
  kind: { high: 'High tide', low: 'Low tide' },
  trend: { rising: 'Rising', falling: 'Falling' },
  countdown: { high: 'High tide in {{duration}}', low: 'Low tide in {{duration}}' },
  range: '{{height}} between lowest and highest',
  gap: 'Some tides are missing from the table. The curve leaves those hours out.',
  noEvents: 'The table has no tides for this day.',
  curveDescription: 'Tide curve for {{date}}, between {{lowest}} and {{highest}}.',
  sunrise: 'Sunrise {{time}}',
  sunset: 'Sunset {{time}}',
  moon: {
    new: { onDay: 'New moon', inDays_one: 'New moon in {{count}} day', inDays_other: 'New moon in {{count}} days' },
    full: { onDay: 'Full moon', inDays_one: 'Full moon in {{count}} day', inDays_other: 'Full moon in {{count}} days' }
  },
  credit: {
    chart_datum: 'Tides from {{source}}. Predicted heights above chart datum. Times are IST.',
    lowest_astronomical_tide: 'Tides from {{source}}. Predicted heights above lowest astronomical tide. Times are IST.'
  },
  readNote: 'Read',
  locationDenied: 'Showing stations in {{region}}. Turn on location to find the nearest one.',
  station: {
    choose: 'Choose a station',
    label: 'Tide station: {{station}}, {{distance}}',
    nearest: 'Nearest',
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
      message: 'Open Tides once with a signal and the next 45 days are saved on your phone.'
    },
    ended: { title: 'The tide table has ended', message: 'There are no later tides yet. Try again with a signal.' }
  }
}
