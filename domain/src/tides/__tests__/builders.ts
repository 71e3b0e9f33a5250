/** `istTime` is DDTHH:mm in January 2027. */
export function parseTime(istTime) {
  return Date.parse(`2027-01-${istTime}:00+05:30`)
}

export function buildEvent(kind, istTime, heightM, datum = 'chart_datum') {
  return {
    stationId: 'kochi',
    source: 'INCOIS',
    time: new Date(parseTime(istTime)).toISOString(),
    kind,
    heightM,
    datum
  }
}
