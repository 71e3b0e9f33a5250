import { buildId, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { screen } from 'expo-router/testing-library'

import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pickDateTime, pressControl, selectOption, typeText } from '@testSupport/userActions'
import { COMPLETED_TRIP, HARBOUR, listStoredTrips, renderTripEditor } from '../../Trips/__tests__/tripFixtures'

const zone = buildAdvisory()
const ZONE_URL = `/trip/new?advisoryId=${zone.id}&region=kerala`

describe('a new trip', () => {
  it('is refused without a name and a route', async () => {
    const app = await renderApp('/trip/new')
    await typeText('Trip name', ' ')

    await pressControl('Save')

    expect(screen.getByText('Enter a name of up to 80 letters.')).toBeVisible()
    expect(screen.getByText('Add at least 2 points to the route.')).toBeVisible()
    expect(listStoredTrips(app)).toEqual([])
  })

  it('is refused when the return is before the departure', async () => {
    const app = await renderApp(ZONE_URL, { advisories: [zone] })
    await pickDateTime('Return', '2027-01-08T09:00+05:30')

    await pressControl('Save')

    expect(screen.getByText('Return must be after you leave.')).toBeVisible()
    expect(listStoredTrips(app)).toEqual([])
  })

  it('clears the error of the return when the departure is corrected', async () => {
    await renderApp('/trip/new')
    await pickDateTime('Leave', '2027-01-10T04:00+05:30')
    await pressControl('Save')

    await pickDateTime('Leave', '2027-01-09T05:00+05:30')

    expect(screen.queryByText('Return must be after you leave.')).toBeNull()
  })

  it('saves the chosen vessel and the notes', async () => {
    const vessels = [buildVessel({ name: 'Sea Star' }), buildVessel({ id: buildId(2), name: 'St. Antony' })]
    const app = await renderApp(ZONE_URL, { advisories: [zone], records: { vessels } })
    await selectOption('Vessel', 'St. Antony')
    await typeText('Notes', 'Take ice.')

    await pressControl('Save')

    expect(listStoredTrips(app)).toMatchObject([{ vesselId: buildId(2), notes: 'Take ice.' }])
  })

  it('stays open when the user declines to discard an edit', async () => {
    await renderApp('/trips', { dependencies: { requestConfirmation: async () => false } })
    await pressControl('New trip')
    await typeText('Trip name', 'Night trip')

    await pressControl('Back')

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Night trip')
  })

  it('stays open with a message when the storage is full', async () => {
    const app = await renderApp(ZONE_URL, { advisories: [zone] })
    jest.spyOn(app.getSession().syncEngine, 'saveRecord').mockImplementation(() => {
      throw new Error('ENOSPC')
    })

    await pressControl('Save')

    expect(screen.getByText(/Could not save on this phone/)).toBeVisible()
  })
})

describe('a trip planned from a zone', () => {
  it('saves as a round trip without any input', async () => {
    const app = await renderApp(ZONE_URL, { advisories: [zone] })

    await pressControl('Save')

    expect(listStoredTrips(app)).toMatchObject([{ waypoints: [HARBOUR, { lon: 75.9 }, HARBOUR] }])
    expect(screen.getByRole('button', { name: /Off Munambam/ })).toHaveTextContent(/Today, 09:30 · 59\.5 km/)
  })

  it('leaves nothing in the next new trip', async () => {
    await renderApp(ZONE_URL, { advisories: [zone] })
    await pressControl('Save')

    await pressControl('New trip')

    expect(screen.getByText(/No points yet/)).toBeVisible()
  })

  it('opens once record-keeping is turned on', async () => {
    await renderApp(ZONE_URL, { advisories: [zone], profile: { recordKeeping: false } })
    expect(screen.queryByText('Save')).toBeNull()

    await pressControl('Keep my records', 'switch')

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Off Munambam')
  })
})

describe('a repeated trip', () => {
  it('has the route of the original, new times and no results', async () => {
    const app = await renderTripEditor({ ...COMPLETED_TRIP, revenueInr: 9000, notes: 'Net torn.' })
    await pressControl('Repeat trip')

    await pressControl('Save')

    expect(listStoredTrips(app)).toHaveLength(2)
    expect(listStoredTrips(app).find(trip => trip.status === 'planned')).toMatchObject({
      waypoints: COMPLETED_TRIP.waypoints,
      plannedStart: '2027-01-08T22:30:00.000Z',
      actualStart: null,
      revenueInr: null,
      notes: null
    })
  })

  it('saves the edits of the original', async () => {
    const app = await renderTripEditor(COMPLETED_TRIP)
    await typeText('Sale value', '9000')

    await pressControl('Repeat trip')

    expect(listStoredTrips(app)).toMatchObject([{ status: 'completed', revenueInr: 9000 }])
    expect(screen).toHavePathname('/trip/new')
  })
})

describe('an invalid link', () => {
  it.each([
    ['/trip/unknown', 'Trip not found'],
    ['/trip/new?repeatId=unknown', 'Trip not found'],
    ['/trip/new?advisoryId=unknown&region=kerala', 'Fishing zone not found'],
    ['/trip/new?advisoryId=unknown&region=atlantis', 'Fishing zone not found']
  ])('%s shows "%s"', async (url, expected) => {
    await renderApp(url)

    expect(screen.getByText(expected)).toBeVisible()
  })
})
