export const weather = {
  title: 'Weather',
  credit: 'Weather data by {{source}}. Times are IST.',
  period: { label: 'Forecast period', hours: '48 hours', days: '7 days' },
  location: {
    choose: 'Choose a place',
    position: 'Your position',
    landingCentre: 'Landing centre',
    regionCentre: 'Sea off {{region}}',
    zoneCourse: '{{distance}}, {{bearing}} from {{place}}',
    denied: 'Turn on location to see the weather where you are.',
    searching: 'Finding your position. Until then, this is {{place}}.',
    offset: 'Forecast for a point {{distance}} away',
    chooseAnother: 'Choose another place'
  },
  chart: {
    title: 'Wind and gusts',
    threshold: 'Strong wind, {{speed}}',
    description: 'Chart of wind and gusts. The strongest wind is {{speed}}, on {{time}}.'
  },
  field: {
    wind: 'Wind',
    gusts: 'Gusts',
    waves: 'Waves',
    rain: 'Rain',
    pressure: 'Pressure',
    sky: 'Sky',
    temperature: 'Air',
    wavePeriod: 'Wave period',
    swell: 'Swell',
    seaTemperature: 'Sea water',
    current: 'Current'
  },
  unit: { millimetres: 'mm', hectopascals: 'hPa', celsius: '°C', seconds: 's' },
  value: {
    wind: 'Wind {{speed}}',
    gusts: 'Gusts {{speed}}',
    waves: 'Waves {{height}}',
    rain: 'Rain {{amount}}',
    from: 'from {{direction}}',
    towards: 'towards {{direction}}'
  },
  day: {
    fromNow: 'from now',
    missingHours_one: 'No forecast for {{count}} hour of this day',
    missingHours_other: 'No forecast for {{count}} hours of this day'
  },
  lastHour: 'The saved forecast ends here.',
  symbol: {
    clear: 'Clear',
    partly_cloudy: 'Some cloud',
    cloudy: 'Cloudy',
    fog: 'Fog',
    drizzle: 'Light rain',
    rain: 'Rain',
    heavy_rain: 'Heavy rain',
    thunderstorm: 'Thunderstorm'
  },
  unavailable: {
    title: 'No forecast available offline',
    offline: 'Open the app once with a signal and the next 7 days are saved on your phone.',
    failed: 'The weather service did not answer, and no forecast for this place is saved. Try again in a minute.',
    endedTitle: 'The saved forecast has ended',
    ended: 'Its last hour was {{time}}. A new one loads when you have a signal.',
    zoneTitle: 'Zone not found',
    zone: 'It may have ended or been withdrawn.'
  }
}
