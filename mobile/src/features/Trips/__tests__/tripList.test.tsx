import { buildCatch, buildId, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { DAY_MS } from '@chakara/domain/time/durations'
import { screen } from 'expo-router/testing-library'

import { buildSyncResponse } from '@testSupport/fakeApi'
import { buildAdvisory, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'
import { ACTIVE_TRIP, CALM_HOUR, COMPLETED_TRIP, PLANNED_TRIP, renderTripEditor, TRIP_ID } from './tripFixtures'

describe('Trips', () => {
  it('hides the trips and "New trip" while record-keeping is off', async () => {
    await renderApp('/trips', { profile: { recordKeeping: false }, records: { trips: [PLANNED_TRIP] } })

    expect(screen.getByRole('switch', { name: 'Keep my records' })).toBeVisible()
    expect(screen.queryByText(/New trip|Morning trip/)).toBeNull()
  })

  it('shows the empty state once the download is complete', async () => {
    await renderApp('/trips')

    expect(screen.getByText('No trips yet')).toBeVisible()
  })

  it('does not claim that there are no trips during the download', async () => {
    await renderApp('/trips', { handlers: { 'POST /sync': () => new Promise(() => {}) } })

    expect(screen.getByText(/Still downloading/)).toBeVisible()
    expect(screen.queryByText('No trips yet')).toBeNull()
  })

  it('groups the trips by status', async () => {
    const trips = [{ ...PLANNED_TRIP, status: 'cancelled' }, COMPLETED_TRIP, PLANNED_TRIP, ACTIVE_TRIP]
    await renderApp('/trips', { records: { trips: trips.map((trip, index) => ({ ...trip, id: buildId(index) })) } })

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children)

    expect(headings).toEqual(['Trips', 'Active', 'Planned', 'Completed', 'Cancelled'])
  })

  it('shows the vessel, time at sea, distance and catch of the active trip', async () => {
    const vessel = buildVessel({ id: buildId(1), name: 'Sea Star' })
    const catches = [30, 12.5].map(weightKg => buildCatch({ tripId: TRIP_ID, weightKg }))
    const trips = [{ ...ACTIVE_TRIP, vesselId: vessel.id }]
    await renderApp('/trips', { records: { vessels: [vessel], trips, catches: [...catches, buildCatch()] } })

    expect(screen.getByRole('button', { name: /Morning trip/ })).toHaveTextContent(
      /Sea Star · Back by 13:00.*1:02 h.*29\.8 km.*42\.5 kg/
    )
  })

  it('shows days at sea and the missed return time of an overdue trip', async () => {
    await renderApp('/trips', { currentTime: TEST_TIME + 3 * DAY_MS, records: { trips: [ACTIVE_TRIP] } })

    expect(screen.getByRole('button', { name: /Morning trip/ })).toHaveTextContent(
      /Was due back 8 Jan, 13:00.*3\.0 days/
    )
  })

  it('opens the active trip from its card', async () => {
    await renderApp('/trips', { records: { trips: [ACTIVE_TRIP] } })

    await pressControl(/Morning trip/)

    expect(screen).toHavePathname(`/active-trip/${TRIP_ID}`)
  })

  it('marks a planned trip with wind of 10.8 m/s', async () => {
    await renderTripEditor(PLANNED_TRIP, { getHourOverrides: () => ({ ...CALM_HOUR, windSpeedMps: 10.8 }) })

    await pressControl('Save')

    expect(screen.getByRole('button', { name: /Morning trip/ })).toHaveTextContent(/Tomorrow, 04:00.*Strong wind$/)
  })

  it('does not mark a planned trip for wind after its return', async () => {
    const getHourOverrides = ({ time }) => ({ ...CALM_HOUR, windSpeedMps: time > '2027-01-09T09' ? 15 : 5 })
    await renderTripEditor(PLANNED_TRIP, { getHourOverrides })

    await pressControl('Save')

    expect(screen.getByRole('button', { name: /Morning trip/ })).not.toHaveTextContent(/Strong wind/)
  })

  it('marks a planned trip that departs during an official warning', async () => {
    const warning = buildAdvisory({ type: 'warning', geometry: null, validTo: '2027-01-09T00:00:00.000Z' })
    await renderApp('/trips', { advisories: [warning], records: { trips: [PLANNED_TRIP] } })

    expect(screen.getByRole('button', { name: /Morning trip/ })).toHaveTextContent(/Official warning/)
  })

  it('marks a trip that is on the phone only', async () => {
    await renderApp('/trips', { isOnline: false, records: { trips: [PLANNED_TRIP] } })

    expect(screen.getByText('Saved on phone')).toBeVisible()
  })

  it('marks a rejected trip, which opens with the reason', async () => {
    const error = { code: 'too_big', field: 'name', message: 'name is too long' }
    const rejectMutations = ({ body }) =>
      buildSyncResponse(body, { results: body.mutations.map(mutation => ({ ...mutation, status: 'rejected', error })) })
    await renderApp('/trips', { handlers: { 'POST /sync': rejectMutations }, records: { trips: [PLANNED_TRIP] } })

    await pressControl(/Not accepted/)

    expect(screen.getByText(/“Trip name” is too large or too long/)).toBeVisible()
  })

  it('renders only the visible rows of 2,000 trips', async () => {
    const trips = Array.from({ length: 2000 }, (_, index) => ({ ...COMPLETED_TRIP, id: buildId(index) }))
    await renderApp('/trips', { isOnline: false, records: { trips } })

    expect(screen.getAllByText('Morning trip').length).toBeLessThan(30)
  })
})
