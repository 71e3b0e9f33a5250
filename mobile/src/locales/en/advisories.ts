export const advisories = {
  title: 'Advisories',
  category: {
    pfz: 'Fishing zones',
    bloom: 'Blooms',
    current: 'Currents',
    tide_note: 'Tide notes',
    warning: 'Warnings'
  },
  list: {
    active: 'Nearest first, from {{landingCentre}}',
    regionWide: 'For the whole coast',
    upcoming: 'Starting later',
    expired: 'Expired',
    origin: 'from {{landingCentre}}',
    neighbours: 'Includes {{total}} from nearby coasts: {{regions}}',
    incomplete: 'Some nearby coasts are not downloaded yet.',
    sources: 'Source: {{sources}}'
  },
  noZones: {
    cloud_cover: 'No fishing zones today',
    fishing_ban: 'No fishing zones during the ban',
    not_published: 'No fishing zones yet',
    not_downloaded: 'Fishing zones not downloaded'
  },
  empty: {
    bloom: 'No blooms reported',
    current: 'No currents reported',
    tide_note: 'No tide notes',
    warning: 'No official warnings listed',
    age: 'As of {{age}}. Pull down to check again.',
    notPublished: 'None are published for {{region}} right now. Check again later.',
    notDownloadedTitle: 'Advisories not downloaded',
    notDownloaded: 'Open the app with a signal and the latest ones are saved on your phone.',
    readNotice: 'Read the notice'
  },
  validity: {
    active: 'until {{time}}',
    upcoming: 'Starts {{time}}',
    expired: 'Ended {{time}}',
    expiredYesterday: 'Ended yesterday'
  },
  summary: {
    depth: '{{depth}} deep',
    bloom: { low: 'Low bloom', moderate: 'Moderate bloom', high: 'High bloom' },
    current: '{{speed}} towards {{direction}}',
    currentDirection: 'Towards {{direction}}',
    reason: { cloud_cover: 'Cloud cover', fishing_ban: 'Fishing ban' }
  },
  detail: {
    title: 'Advisory',
    state: { active: 'Active', upcoming: 'Starts later', expired: 'Expired' },
    expiredNotice: 'This advisory has ended. The sea may have changed since.',
    origin: 'From {{landingCentre}}',
    homeOrigin: 'From {{landingCentre}}, your landing centre',
    originInside: '{{landingCentre}} is inside this area',
    regionWide: 'For the whole {{region}} coast',
    bearing: 'Bearing',
    distance: 'Distance',
    depth: 'Depth',
    severity: 'Level',
    currentSpeed: 'Speed',
    currentDirection: 'Flows towards',
    nearestPoint: 'Nearest point, for your GPS',
    position: 'Position, for your GPS',
    fromBoat: 'From you',
    boatInside: 'You are inside this area',
    standardBody: {
      Point: 'Fish are likely to gather around this point.',
      LineString: 'Fish are likely to gather along this line.',
      Polygon: 'Fish are likely to gather in this area.'
    },
    valid: 'Valid',
    source: 'Source',
    weather: 'Weather at this zone',
    showOnMap: 'Show on the map',
    planTrip: 'Plan a trip here',
    withdrawnTitle: 'This advisory is no longer available',
    withdrawnText: 'It was withdrawn, or it ended some days ago.',
    seeAll: 'See current advisories',
    notDownloadedTitle: 'This advisory is not on your phone',
    notDownloadedText: 'It could not be downloaded. Check your signal and try again.'
  },
  spoken: {
    course: '{{distance}} from {{landingCentre}}, towards {{direction}}',
    active: 'Valid until {{day}}, {{time}}',
    upcoming: 'Starts {{day}}, {{time}}',
    expired: 'This advisory has ended'
  }
}
