import { EDITOR_ACCOUNT } from '../../dev/sampleData/accounts'

const DEFAULT_ZONE = {
  type: 'pfz',
  region: 'kerala',
  // prettier-ignore
  geometry: { type: 'LineString', coordinates: [[75.9, 10.1], [75.9, 10.3]] },
  validFrom: '2026-10-06T16:00:00+05:30',
  validTo: '2026-10-07T23:59:00+05:30',
  title: 'Off Munambam',
  body: '',
  sourceAgency: 'INCOIS'
}

/** Acts as an editor through the API. By default an advisory is an active zone 29.8 km west of Munambam. */
export async function createAdvisoryPublisher(backend) {
  const api = await backend.createApiClient(EDITOR_ACCOUNT)

  return {
    async publishAdvisory(overrides = {}) {
      const { data: advisory } = await api.post('/advisories', { ...DEFAULT_ZONE, ...overrides })
      await api.post('/advisories/publish', { ids: [advisory.id] })

      return advisory
    },
    withdrawAdvisory: ({ id }) => api.post('/advisories/withdraw', { ids: [id] })
  }
}
