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
  title: {
    caution: 'Near the {{country}} boundary',
    alarm: 'Danger! The {{country}} boundary is very close',
    beyond: 'You have crossed the {{country}} boundary'
  },
  instruction: {
    caution: 'Do not cross the line.',
    alarm: 'Turn away from the line now.',
    beyond: 'Turn back now.'
  },
  instructionWithDirection: {
    caution: 'Go {{direction}} to move away.',
    alarm: 'Turn away now. Go {{direction}}.',
    beyond: 'Turn back now. Go {{direction}}.'
  },
  spokenDistance: 'The line is {{distance}} away.',
  lost: 'GPS lost. The boundary warning cannot update.',
  locationOff: 'Location is off. The boundary warning cannot update.',
  lastKnown: {
    near: 'Last known: {{distance}} from the {{country}} boundary, {{age}}.',
    beyond: 'Last known: {{distance}} beyond the {{country}} boundary, {{age}}.'
  },
  hide: 'Hide until GPS is back',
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
