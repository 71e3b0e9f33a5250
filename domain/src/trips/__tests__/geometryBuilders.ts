export function buildLine(...coordinates) {
  return { type: 'LineString', coordinates }
}

export function buildRectangle(west, south, east, north) {
  const { coordinates } = buildLine([west, south], [east, south], [east, north], [west, north], [west, south])

  return { type: 'Polygon', coordinates: [coordinates] }
}
