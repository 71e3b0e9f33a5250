import { buildCatch, buildId, buildTrip, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { screen } from '@testing-library/react-native'
import { buildSyncResponse, ErrorResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, pullToRefresh } from '@testSupport/userActions'

const ID = buildId(1)
const RECORDS = {
  vessels: [buildVessel({ id: ID, name: 'Sea Star' })],
  trips: [buildTrip({ id: ID, name: 'Morning trip', status: 'active' })],
  catches: [buildCatch({ id: ID, species: 'Seer fish', tripId: ID })]
}
const CATCH_CHANGE = { collection: 'catches', id: ID, updatedAt: '2027-01-08T01:00:00.000Z', record: buildCatch() }

const neverRespond = () => new Promise(() => {})
const sendCatch = ({ body }) => buildSyncResponse(body, { changes: [CATCH_CHANGE] })

function createRejectingHandlers(field) {
  const rejectMutation = ({ collection, id }) => ({
    collection,
    id,
    status: 'rejected',
    error: { code: 'too_big', field, message: 'too big' }
  })

  return { 'POST /sync': ({ body }) => buildSyncResponse(body, { results: body.mutations.map(rejectMutation) }) }
}

describe('record-keeping off', () => {
  const options = { profile: { recordKeeping: false }, records: RECORDS }

  it.each(['/records', '/catch-totals', '/catch/new', `/catch/${ID}`, '/vessel/new', `/vessel/${ID}`])(
    'replaces the records and actions of %s with the switch',
    async url => {
      await renderApp(url, options)

      expect(screen.getByRole('switch', { name: 'Keep my records' })).toBeVisible()
      expect(screen.queryByText(/Seer fish|Sea Star|Morning trip/)).toBeNull()
      expect(screen.queryByRole('button', { name: /Log catch|Save|Delete/ })).toBeNull()
    }
  )

  it('shows the stored catches when it is turned on', async () => {
    await renderApp('/records', options)

    await pressControl('Keep my records', 'switch')

    expect(screen.getByText('Seer fish')).toBeVisible()
  })
})

describe('download', () => {
  it('shows a skeleton until the first response', async () => {
    await renderApp('/records', { handlers: { 'POST /sync': neverRespond } })

    expect(screen.getByRole('progressbar')).toBeVisible()
  })

  it('marks a partial list', async () => {
    const sendFirstPage = ({ body }) => buildSyncResponse(body, { changes: [CATCH_CHANGE], hasMore: true })

    await renderApp('/records', {
      handlers: { 'POST /sync': jest.fn(neverRespond).mockImplementationOnce(sendFirstPage) }
    })

    expect(screen.getByText('Seer fish')).toBeVisible()
    expect(screen.getByText(/^Still downloading/)).toBeVisible()
  })

  it('says offline that the records are not downloaded', async () => {
    await renderApp('/records', { isOnline: false })

    expect(screen.getByText('Records not downloaded yet')).toBeVisible()
  })

  it('can be retried after a server error', async () => {
    const app = await renderApp('/records', {
      handlers: { 'POST /sync': () => Promise.reject(new ErrorResponse(503, 'unavailable')) }
    })
    app.api.handlers['POST /sync'] = sendCatch

    await pressControl('Try again')

    expect(screen.getByText('Seer fish')).toBeVisible()
  })

  it('runs on pull to refresh', async () => {
    const app = await renderApp('/records')
    expect(screen.getByText('No catches yet')).toBeVisible()
    app.api.handlers['POST /sync'] = sendCatch

    await pullToRefresh()

    expect(screen.getByText('Seer fish')).toBeVisible()
  })
})

describe('sync status', () => {
  it.each(['Catch logs', 'Vessels'])('is "Saved on phone" in %s until the upload', async segment => {
    const app = await renderApp('/records', { isOnline: false, records: RECORDS })
    await pressControl(segment, 'radio')
    expect(screen.getByText('Saved on phone')).toBeVisible()

    await app.setOnline(true)

    expect(screen.queryByText('Saved on phone')).toBeNull()
  })

  it.each([
    ['Catch logs', 'weightKg', /“Weight” is too large/],
    ['Vessels', 'lengthM', /“Length” is too large/]
  ])('leads from a rejected row in %s to the reason', async (segment, field, expectedReason) => {
    await renderApp('/records', { records: RECORDS, handlers: createRejectingHandlers(field) })
    await pressControl(segment, 'radio')

    await pressControl(/Not accepted/)

    expect(screen.getByText(expectedReason)).toBeVisible()
  })
})
