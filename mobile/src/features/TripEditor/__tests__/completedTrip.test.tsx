import { buildCatch } from '@chakara/domain/records/__tests__/builders'
import { screen } from 'expo-router/testing-library'

import { pickDateTime, pressControl, typeText } from '@testSupport/userActions'
import { COMPLETED_TRIP, getStoredTrip, renderTripEditor, TRIP_ID } from '../../Trips/__tests__/tripFixtures'

describe('a completed trip', () => {
  it('shows its duration', async () => {
    await renderTripEditor(COMPLETED_TRIP)

    expect(screen.getByText('8:30 h')).toBeVisible()
  })

  it('takes a corrected return time', async () => {
    const app = await renderTripEditor(COMPLETED_TRIP)
    await pickDateTime('Came back', '2027-01-05T05:00:00Z')

    await pressControl('Save')

    expect(getStoredTrip(app).actualEnd).toBe('2027-01-05T05:00:00.000Z')
  })

  it('lists only its own catches', async () => {
    const catches = [buildCatch({ tripId: TRIP_ID, species: 'Squid' }), buildCatch({ species: 'Prawn' })]
    await renderTripEditor(COMPLETED_TRIP, { records: { catches } })

    expect(screen.getByText('Squid')).toBeVisible()
    expect(screen.queryByText('Prawn')).toBeNull()
  })

  it('lists 20 catches at a time', async () => {
    const catches = Array.from({ length: 23 }, () => buildCatch({ tripId: TRIP_ID, species: 'Squid' }))
    await renderTripEditor(COMPLETED_TRIP, { records: { catches } })
    expect(screen.getAllByText('Squid')).toHaveLength(20)

    await pressControl('Show more')

    expect(screen.getAllByText('Squid')).toHaveLength(23)
  })

  it('opens the Catch editor for itself', async () => {
    await renderTripEditor(COMPLETED_TRIP)

    await pressControl('Add catch')

    expect(screen.getByRole('button', { name: 'Save catch' })).toBeVisible()
    expect(screen.getSearchParams().tripId).toBe(TRIP_ID)
  })

  it.each([
    ['12,500', '1,37,500', 'Profit', '₹1,25,000'],
    ['6000', '3500', 'Loss', '₹2,500']
  ])('with expenses of %s and sales of %s shows %s %s', async (expenses, revenue, expectedLabel, expectedAmount) => {
    await renderTripEditor(COMPLETED_TRIP)

    await typeText('Expenses', expenses)
    await typeText('Sale value', revenue)

    expect(screen.getByText(expectedLabel)).toBeVisible()
    expect(screen.getByText(expectedAmount)).toBeVisible()
  })

  it('shows no profit without the expenses', async () => {
    await renderTripEditor({ ...COMPLETED_TRIP, revenueInr: 9000 })

    expect(screen.getByText(/Enter the expenses/)).toBeVisible()
    expect(screen.queryByText('Profit')).toBeNull()
  })

  it('saves the fuel and the amounts', async () => {
    const app = await renderTripEditor(COMPLETED_TRIP)
    await typeText('Fuel used', '42,5')
    await typeText('Expenses', '6,000')
    await typeText('Sale value', '0')

    await pressControl('Save')

    expect(getStoredTrip(app)).toMatchObject({ fuelLitres: 42.5, expensesInr: 6000, revenueInr: 0 })
  })

  it('refuses litres with an ambiguous comma', async () => {
    await renderTripEditor(COMPLETED_TRIP)
    await typeText('Fuel used', '1,250')

    await pressControl('Save')

    expect(screen.getByText('Enter the number without a comma.')).toBeVisible()
  })
})
