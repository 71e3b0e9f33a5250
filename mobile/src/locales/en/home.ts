export const home = {
  help: 'Emergency help',
  locationPrompt: 'Turn on location for the weather and tides where you are.',
  weather: {
    wavePeriod: 'every {{seconds}} s',
    credit: 'Weather data by {{source}}',
    unavailableHint: 'You need a signal to get a new one.'
  },
  zones: {
    count_one: '{{count}} fishing zone',
    count_other: '{{count}} fishing zones',
    nearest: 'Nearest {{distance}}, {{direction}}'
  },
  blooms: {
    count_one: '{{count}} algal bloom',
    count_other: '{{count}} algal blooms',
    none: 'No bloom warnings',
    tooOld: 'Bloom warnings are out of date',
    checked: 'Checked {{age}}'
  },
  currents: { title: 'Current {{speed}}', forecast: 'From the forecast' },
  speech: {
    noForecast: 'There is no forecast',
    wind: 'The wind is {{speed}}',
    windDirection: 'It blows from the {{direction}}',
    waves: 'The waves are {{height}} high',
    tide: { high: 'High tide is at {{time}}', low: 'Low tide is at {{time}}' },
    nearestZone: 'The nearest fishing zone is {{distance}} from {{landingCentre}}, towards {{direction}}'
  }
}
