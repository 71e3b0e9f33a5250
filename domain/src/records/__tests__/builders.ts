/** Returns a UUID that sorts by `index`. */
export function buildId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`
}

export function buildVessel(overrides = {}) {
  return { name: 'Sea Star', gearType: 'gillnet', ...overrides }
}

export function buildTrip(overrides = {}) {
  return {
    name: 'Morning trip',
    status: 'planned',
    plannedStart: '2027-01-08T04:00:00.000Z',
    plannedEnd: '2027-01-08T12:00:00.000Z',
    waypoints: [
      { lat: 10, lon: 76 },
      { lat: 10, lon: 76.1 }
    ],
    ...overrides
  }
}

export function buildCatch(overrides = {}) {
  return { species: 'Seer fish', weightKg: 12.5, caughtAt: '2027-01-08T01:00:00.000Z', ...overrides }
}
