export const profile = {
  step: 'Step {{step}} of {{stepCount}}',
  detailsTitle: 'Where do you fish?',
  name: 'Your name',
  nameError: 'Enter a name of 2 to 40 letters.',
  homeCoast: 'Home coast',
  landingCentre: 'Landing centre',
  chooseOnMap: 'Another place: choose on the map',
  landingCentreName: 'Name of the place',
  landingCentreNameError: 'Enter a name of up to 40 letters.',
  units: 'Distance and speed',
  unitOptions: { km: 'km, km/h', nm: 'Nautical miles, knots' },
  recordKeeping: 'Keep trip and catch records',
  recordKeepingHint: 'Only you can see them. You can change this later in Settings.',
  disclaimer: {
    title: 'Before you go to sea',
    adviceTitle: 'Chakara gives advice only',
    adviceText:
      'It does not replace official safety instructions, directions from the authorities or your own judgment.',
    forecastTitle: 'Forecasts can be wrong',
    forecastText: 'The sea can change faster than any forecast. Always check how old the figures are.',
    chartTitle: 'The chart is not for navigation',
    chartText: 'It shows no rocks, reefs or wrecks, and not every sea boundary is drawn.',
    accept: 'I understand and accept',
    acceptError: 'Tick the box to continue.'
  },
  location: {
    title: 'See the sea where you are',
    text: 'With your location, Chakara shows your boat on the chart, finds the nearest tides and warns you near a sea boundary. It is used only while the app is open.',
    allow: 'Allow location',
    skip: 'Not now'
  }
}
