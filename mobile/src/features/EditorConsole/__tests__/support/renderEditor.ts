import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'

/** By default a zone that was loaded at 09:00 IST on the day of `TEST_TIME`. */
export function buildDraft(overrides) {
  const validity = { validFrom: '2027-01-08T03:30:00.000Z', validTo: '2027-01-09T18:29:59.999Z' }

  return buildAdvisory({ status: 'draft', ...validity, ...overrides })
}

/** Renders `url` for an editor. `app.listStored()` returns the advisories that the fake API holds. */
export async function renderEditor(url, advisories = [], options = {}) {
  const storedById = new Map(advisories.map(advisory => [advisory.id, advisory]))
  const listStored = () => [...storedById.values()]
  const storeFields = (id, fields) => storedById.set(id, { ...storedById.get(id), ...fields }).get(id)
  const storeStatus = (ids, status) => ids.forEach(id => storeFields(id, { status }))

  const handlers = {
    'GET /advisories': ({ query: { status = 'published', region } }) => ({
      advisories: listStored().filter(stored => stored.status === status && (!region || stored.region === region))
    }),
    'POST /advisories': ({ body }) => storeFields(body.id, buildDraft(body)),
    'POST /advisories/publish': ({ body }) => {
      storeStatus(body.ids, 'published')
      storeStatus(body.withdrawIds, 'withdrawn')
    },
    'POST /advisories/withdraw': ({ body }) => storeStatus(body.ids, 'withdrawn')
  }
  for (const { id } of advisories) handlers[`PUT /advisories/${id}`] = ({ body }) => storeFields(id, body)
  const app = await renderApp(url, { profile: { role: 'editor' }, handlers, ...options })

  return { ...app, listStored }
}

export async function confirmPublication(buttonLabel) {
  await pressControl(buttonLabel)
  await pressControl('Publish now')
}
