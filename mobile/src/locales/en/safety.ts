export const safety = {
  hazard: {
    highWaves: 'High waves',
    strongWind: 'Strong wind',
    roughSea: 'Rough sea',
    thunderstorm: 'Thunderstorm'
  },
  period: {
    now: '{{hazard}} now',
    nowUntil: '{{hazard}} now, until {{end}}',
    from: '{{hazard}} from {{start}}',
    fromTo: '{{hazard}} from {{start}} to {{end}}'
  },
  windPeak: 'Up to {{wind}}',
  windPeakWithGusts: 'Up to {{wind}}, gusts {{gusts}}',
  wavePeak: 'Waves up to {{height}}',
  thunderstormDetail: 'Lightning and sudden gusts are possible',
  highBloom: 'Severe algal bloom',
  forecastAge: 'Forecast saved {{age}}',
  checking: 'Checking for warnings',
  clockWrong: {
    title: 'The phone’s clock seems wrong',
    detail: 'Weather, tides and warnings may be for another time. Check the phone’s date, time and time zone.'
  },
  noData: { title: 'Cannot check for warnings', detail: 'The forecast or the official warnings are not downloaded.' },
  tooOld: { title: 'Data too old to tell', detail: 'There may be new warnings. Listen to the radio.' },
  wavesMissing: { title: 'The wave forecast is missing', detail: 'No other warnings as of {{time}}' },
  noWarnings: { title: 'No warnings as of {{time}}', detail: 'The sea can change quickly. Keep watch.' }
}
