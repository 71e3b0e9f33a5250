import { startTestServer } from '../../../__tests__/support/testServer'

/** A Kerala zone that is active at `TEST_TIME`. */
export function buildAdvisoryInput(overrides = {}) {
  return {
    type: 'pfz',
    region: 'kerala',
    geometry: { type: 'Point', coordinates: [75.8, 10.1] },
    validFrom: '2027-01-08T00:00:00.000Z',
    validTo: '2027-01-09T00:00:00.000Z',
    title: 'Off Munambam',
    body: '',
    sourceAgency: 'INCOIS',
    ...overrides
  }
}

export const EXPIRED_VALIDITY = { validFrom: '2027-01-06T00:00:00.000Z', validTo: '2027-01-07T00:00:00.000Z' }

/** Starts a test server with a signed-in editor and fisher. */
export async function startAdvisoryServer(database, dependencyOverrides) {
  const server = await startTestServer(database, dependencyOverrides)
  const editor = await server.signInTestUser({ role: 'editor' })
  const fisher = await server.signInTestUser()

  async function createDraft(overrides) {
    return (await editor.api.post('/advisories').send(buildAdvisoryInput(overrides)).expect(201)).body
  }

  async function publishIds(ids) {
    await editor.api.post('/advisories/publish').send({ ids }).expect(204)
  }

  async function withdrawIds(ids) {
    await editor.api.post('/advisories/withdraw').send({ ids }).expect(204)
  }

  async function publishAdvisory(overrides) {
    const draft = await createDraft(overrides)
    await publishIds([draft.id])

    return draft
  }

  async function editAdvisory(advisory, changes) {
    const request = editor.api.put(`/advisories/${advisory.id}`)

    return (await request.send({ ...advisory, ...changes }).expect(200)).body
  }

  async function listRegion(region) {
    return (await fisher.api.get('/advisories').query({ region }).expect(200)).body.advisories
  }

  async function listAsEditor(query) {
    return (await editor.api.get('/advisories').query(query).expect(200)).body.advisories
  }

  return {
    ...server,
    editor,
    fisher,
    createDraft,
    publishIds,
    withdrawIds,
    publishAdvisory,
    editAdvisory,
    listRegion,
    listAsEditor
  }
}
