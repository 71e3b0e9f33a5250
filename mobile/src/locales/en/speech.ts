export const speech = {
  readAloud: 'Read aloud',
  stop: 'Stop reading',
  noVoiceTitle: 'This phone has no voice for your language',
  noVoiceText: 'You can add one in the phone’s settings, under Text-to-speech. You need a signal to download it.',
  distance: { km: '{{value}} kilometres', nm: '{{value}} nautical miles' },
  speed: { km: '{{value}} kilometres an hour', nm: '{{value}} knots' },
  metres: '{{value}} metres',
  direction: '{{compassPoint}}, {{degrees}} degrees',
  compass: {
    N: 'north',
    NE: 'north-east',
    E: 'east',
    SE: 'south-east',
    S: 'south',
    SW: 'south-west',
    W: 'west',
    NW: 'north-west'
  }
}
