import { buildCatch, buildId } from '@chakara/domain/records/__tests__/builders'
import { screen } from 'expo-router/testing-library'

import { advanceTime, flushUpdates, pressControl, typeText } from '@testSupport/userActions'
import {
  ACTIVE_TRIP,
  COMPLETED_TRIP,
  getStoredTrip,
  listStoredTrips,
  PLANNED_TRIP,
  receiveRemoteTrip,
  renderTripEditor,
  TRIP_ID
} from '../../Trips/__tests__/tripFixtures'

const DECLINING_DEPENDENCIES = { requestConfirmation: async () => false }

const getStatusesByName = app => Object.fromEntries(listStoredTrips(app).map(trip => [trip.name, trip.status]))

describe('starting a trip', () => {
  const records = { trips: [PLANNED_TRIP, { ...ACTIVE_TRIP, id: buildId(1), name: 'Night trip' }] }

  it('saves the edits and opens the active trip', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    await typeText('Notes', 'Ice')

    await pressControl('Start trip')

    expect(getStoredTrip(app)).toMatchObject({
      status: 'active',
      actualStart: '2027-01-08T04:00:00.000Z',
      notes: 'Ice'
    })
    expect(screen).toHavePathname(`/active-trip/${TRIP_ID}`)
  })

  it('ends the other active trip after a confirmation that names it', async () => {
    const app = await renderTripEditor(PLANNED_TRIP, { records })

    await pressControl('Start trip')

    expect(app.services.requestConfirmation.mock.lastCall[0].message).toMatch('“Night trip” has not ended')
    expect(getStatusesByName(app)).toEqual({ 'Morning trip': 'active', 'Night trip': 'completed' })
  })

  it('changes nothing when the user keeps the other trip', async () => {
    const app = await renderTripEditor(PLANNED_TRIP, { records, dependencies: DECLINING_DEPENDENCIES })

    await pressControl('Start trip')

    expect(getStatusesByName(app)).toEqual({ 'Morning trip': 'planned', 'Night trip': 'active' })
  })
})

describe('ending, cancelling and deleting', () => {
  it('completes an active trip and shows its return time', async () => {
    await renderTripEditor(ACTIVE_TRIP)

    await pressControl('End trip')

    expect(screen.getByText('Completed')).toBeVisible()
    expect(screen.getByLabelText('Came back: 8 Jan, 09:30')).toBeVisible()
  })

  it('cancels a planned trip', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)

    await pressControl('Cancel trip')

    expect(getStoredTrip(app).status).toBe('cancelled')
  })

  it.each([ACTIVE_TRIP, COMPLETED_TRIP, { ...PLANNED_TRIP, status: 'cancelled' }])(
    'offers no waypoint editing, start or cancellation when the status is $status',
    async trip => {
      await renderTripEditor(trip)

      expect(screen.getByText('Reef')).toBeVisible()
      expect(screen.queryByRole('button', { name: /Reef|Add point|Start trip|Cancel trip/ })).toBeNull()
    }
  )

  it('keeps the catches of a deleted trip', async () => {
    const app = await renderTripEditor(COMPLETED_TRIP, { records: { catches: [buildCatch({ tripId: TRIP_ID })] } })

    await pressControl('Delete trip')

    expect(screen.getByText('No trips yet')).toBeVisible()
    expect(app.getSession().syncEngine.listRecords('catches')).toHaveLength(1)
  })

  it('does not delete an active trip without confirmation', async () => {
    const app = await renderTripEditor(ACTIVE_TRIP, { dependencies: DECLINING_DEPENDENCIES })

    await pressControl('Delete trip')

    expect(getStoredTrip(app).status).toBe('active')
  })
})

describe('a change from another phone', () => {
  const remoteStart = { status: 'active', actualStart: '2027-01-08T03:55:00.000Z' }

  it('survives the saving of another field', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    await typeText('Notes', 'Ice')

    await receiveRemoteTrip(app, { ...remoteStart, name: 'Renamed trip' })
    await pressControl('Save')

    expect(getStoredTrip(app)).toMatchObject({ ...remoteStart, name: 'Renamed trip', notes: 'Ice' })
  })

  it('locks the route of a trip that has started', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    await typeText('Notes', 'Ice')
    await pressControl(/Reef/)
    await pressControl('Move up')

    await receiveRemoteTrip(app, remoteStart)
    await pressControl('Save')

    expect(getStoredTrip(app).waypoints).toEqual(PLANNED_TRIP.waypoints)
  })

  it('survives a cancellation whose dialog was already open', async () => {
    let answerDialog
    const requestConfirmation = () => new Promise(resolve => (answerDialog = resolve))
    const app = await renderTripEditor(PLANNED_TRIP, { dependencies: { requestConfirmation } })
    await pressControl('Cancel trip')

    await receiveRemoteTrip(app, remoteStart)
    answerDialog(true)
    await flushUpdates()

    expect(getStoredTrip(app).status).toBe('active')
  })

  it('cannot be superseded by saving an unchanged form', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    const { updatedAt } = getStoredTrip(app)
    await advanceTime(5000)

    await pressControl('Save')

    expect(getStoredTrip(app).updatedAt).toBe(updatedAt)
  })

  it('leaves the edits in place when it is a deletion', async () => {
    const app = await renderTripEditor(PLANNED_TRIP)
    await typeText('Notes', 'Ice')

    await receiveRemoteTrip(app, null)

    expect(screen.getByText(/This trip has been deleted/)).toBeVisible()
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ice')
  })
})
