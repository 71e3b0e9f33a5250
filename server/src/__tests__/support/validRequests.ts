import { buildCatch, buildId, buildTrip, buildVessel } from '../../../../domain/src/records/__tests__/builders'
import { buildAdvisoryInput } from '../../advisories/__tests__/support/advisoryServer'

const id = buildId(1)
const time = '2027-01-08T03:00:00.000Z'
const email = 'fisher@example.com'
const device = { appVersion: '1.0.0', platform: 'android', osVersion: '14' }

// prettier-ignore
const ring = [[75, 9], [76, 9], [76, 10], [75, 9]]
const advisories = [
  { depthM: 40, landingCentreName: 'Munambam' },
  { type: 'current', geometry: { type: 'LineString', coordinates: ring }, currentSpeedKn: 1.5, currentDirDeg: 270 },
  { type: 'bloom', geometry: { type: 'Polygon', coordinates: [ring] }, bloomSeverity: 'high' },
  { type: 'no_pfz', geometry: null, reason: 'cloud_cover' }
].map(buildAdvisoryInput)

const records = Object.entries({
  vessels: buildVessel({ registrationNo: 'KL-1', lengthM: 9, engineHp: 25, crewCount: 4 }),
  trips: buildTrip({
    vesselId: id,
    actualStart: time,
    actualEnd: time,
    notes: 'Calm',
    fuelLitres: 40,
    revenueInr: 900
  }),
  catches: buildCatch({ tripId: id, count: 3, lat: 10, lon: 76, notes: 'Calm' })
})
const mutations = records.map(([collection, record]) => ({ collection, id, updatedAt: time, record }))

/** Lists, for each route, requests as `{ id?, query?, body? }` that pass validation and use the optional fields. */
export const VALID_REQUESTS = {
  'GET /health': [{}],
  'POST /auth/request-code': [{ body: { email, language: 'ml' } }],
  'POST /auth/verify': [{ body: { email, code: '123456' } }],
  'POST /auth/refresh': [{}],
  'POST /auth/sign-out': [{}],
  'GET /profile': [{}],
  'PUT /profile': [
    {
      body: {
        displayName: 'Anto',
        homeRegion: 'kerala',
        landingCentre: { name: 'Munambam', lat: 10.18, lon: 76.17 },
        units: 'km',
        recordKeeping: true,
        disclaimerAcceptedAt: time
      }
    }
  ],
  'GET /advisories': [{ query: { region: 'kerala' } }, { query: { region: 'kerala', status: 'draft' } }],
  'POST /advisories': advisories.map(advisory => ({ body: { id, ...advisory } })),
  'PUT /advisories/:id': advisories.map(body => ({ id, body })),
  'POST /advisories/publish': [{ body: { ids: [id], withdrawIds: [] } }],
  'POST /advisories/withdraw': [{ body: { ids: [id] } }],
  'GET /weather': [{ query: { lat: 9.95, lon: 76.05 } }],
  'GET /tide-stations': [{}],
  'GET /tides': [{ query: { station: 'kochi', date: '2027-01-08', days: 2 } }],
  'POST /sync': [{ body: { cursor: 0, checkpointId: id, mutations } }],
  ...Object.fromEntries(
    records.flatMap(([collection, record]) => [
      [`GET /${collection}`, [{ query: { cursor: id, limit: 10 } }]],
      [`GET /${collection}/:id`, [{ id }]],
      [
        `PUT /${collection}/:id`,
        [
          { id, body: record },
          { id, body: { ...record, updatedAt: time } }
        ]
      ],
      [`DELETE /${collection}/:id`, [{ id, query: { updatedAt: time } }]]
    ])
  ),
  'PUT /device-token': [{ body: { token: 'device-1', regions: ['goa', 'kerala'] } }],
  'GET /alerts': [{ query: { token: 'device-1' } }],
  'GET /tickets': [{}],
  'POST /tickets': [{ body: { category: 'problem', message: 'No tides' } }],
  'POST /diagnostics': [
    { body: { ...device, kind: 'startup', durationMs: 900 } },
    { body: { ...device, kind: 'crash', errorName: 'TypeError', stackFrames: ['at render (index.bundle:1:2)'] } }
  ]
}
