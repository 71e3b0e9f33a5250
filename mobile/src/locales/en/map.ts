export const map = {
  refresh: 'Update advisories',
  updating: 'Updating advisories',
  details: 'Details',
  planTrip: 'Plan a trip',
  layers: {
    title: 'Map layers',
    routes: 'My routes',
    position: 'My position',
    alwaysShown: 'Always shown',
    landingCentre: 'Landing centre',
    boundary: 'Sea boundary',
    boundaryNote: 'Only the lines with Sri Lanka, the Maldives and Bangladesh are drawn. They are approximate.',
    deepWater: 'Deeper than 200 m',
    attribution:
      '© OpenStreetMap contributors (ODbL). Places: GeoNames (CC BY 4.0). Depths: NOAA ETOPO5. Made with Natural Earth. Not for navigation.'
  },
  position: {
    locate: 'Show my position',
    denied: 'Turn on location to see your boat on the map.',
    searching: 'Finding your position. With no signal this can take a minute.',
    lost: 'No GPS signal. Your last position was {{age}}.',
    outsideChart: 'You are outside the area of this chart.'
  }
}
