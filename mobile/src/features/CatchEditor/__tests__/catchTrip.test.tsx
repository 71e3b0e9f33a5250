import { buildId, buildTrip } from '@chakara/domain/records/__tests__/builders'
import { screen } from '@testing-library/react-native'
import { MUNAMBAM } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { selectOption } from '@testSupport/userActions'

import { listCatches, saveSeerFish } from './catchActions'

const ACTIVE_TRIP = buildTrip({ id: buildId(1), status: 'active', actualStart: '2027-01-08T01:00:00.000Z' })
const COMPLETED_TRIP = buildTrip({
  id: buildId(2),
  name: 'Off Vypin',
  status: 'completed',
  actualStart: '2027-01-05T01:00:00.000Z',
  actualEnd: '2027-01-05T08:00:00.000Z'
})
const OPTIONS = { position: MUNAMBAM, records: { trips: [ACTIVE_TRIP, COMPLETED_TRIP] } }

describe('trip of a new catch', () => {
  it('is the active trip by default', async () => {
    const app = await renderApp('/catch/new', OPTIONS)

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([{ tripId: ACTIVE_TRIP.id }])
  })

  it('can be cleared', async () => {
    const app = await renderApp('/catch/new', OPTIONS)
    await selectOption('Trip', 'No trip')

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([{ tripId: null }])
  })

  it('supplies its end time and no position when it is completed', async () => {
    const app = await renderApp(`/catch/new?tripId=${COMPLETED_TRIP.id}`, OPTIONS)

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([
      { tripId: COMPLETED_TRIP.id, caughtAt: '2027-01-05T08:00:00.000Z', lat: null, lon: null }
    ])
  })

  it('updates the default time when a completed trip is selected', async () => {
    await renderApp('/catch/new', OPTIONS)

    await selectOption('Trip', 'Off Vypin · Tue 5 Jan')

    expect(screen.getByRole('button', { name: /^Time: .*5 Jan, 13:30$/ })).toBeVisible()
  })

  it('shows "Trip not found" for an unknown id', async () => {
    await renderApp('/catch/new?tripId=unknown', OPTIONS)

    expect(screen.getByText('Trip not found')).toBeVisible()
  })
})
