export const boundary = {
  countries: {
    sri_lanka: 'Sri Lanka',
    maldives: 'Maldives',
    bangladesh: 'Bangladesh',
    pakistan: 'Pakistan',
    myanmar: 'Myanmar',
    thailand: 'Thailand',
    indonesia: 'Indonesia'
  },
  route: {
    crosses: 'The route crosses the {{country}} sea boundary between points {{start}} and {{end}}.',
    beyond: 'The route is beyond the {{country}} sea boundary between points {{start}} and {{end}}.'
  },
  zone: 'All or part of this area is beyond the {{country}} sea boundary. Do not cross the line.',
  coverage: {
    undrawn: 'The chart shows no sea boundary with {{countries}}. The app cannot warn you there.',
    drawn: 'The sea boundary warning works only while this app is open on the screen and location is on.'
  }
}
