export const weather = {
  strongWind: 'Strong wind',
  location: {
    position: 'Your position',
    regionCentre: 'Sea off {{region}}'
  }
}
