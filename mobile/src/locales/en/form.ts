export const form = {
  optionalLabel: '{{label}} (optional)',
  ambiguousComma: 'Enter the number without a comma.',
  discard: {
    title: 'Leave without saving?',
    message: 'Your changes will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing'
  },
  position: {
    latitude: 'Latitude',
    longitude: 'Longitude',
    hint: 'Tap the map, or type the position.',
    confirm: 'Use this position',
    outsideChart: 'This position is outside the chart. Are latitude and longitude swapped?',
    error: {
      empty: 'Enter it like {{example}}.',
      unreadable: 'Could not read this. Enter it like {{example}}.',
      wrong_hemisphere: 'Latitude takes N or S, and longitude takes E or W.',
      minutes_out_of_range: 'Minutes and seconds must be below 60.',
      out_of_range: 'Degrees cannot be more than {{maxDegrees}}.'
    }
  }
}
