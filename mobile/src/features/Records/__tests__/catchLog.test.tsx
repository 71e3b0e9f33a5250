import { buildCatch, buildId, buildTrip } from '@chakara/domain/records/__tests__/builders'
import { HOUR_MS } from '@chakara/domain/time/durations'
import { toIsoString } from '@chakara/domain/time/ist'
import { saveSeerFish } from '@features/CatchEditor/__tests__/catchActions'
import { screen } from '@testing-library/react-native'
import { TEST_TIME, TEST_USER_ID } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'

const TRIP = buildTrip({ id: buildId(1), name: 'Off Vypin', status: 'completed' })
const RECORDS = {
  trips: [TRIP],
  catches: [
    buildCatch({
      species: 'Seer fish',
      weightKg: 12.5,
      count: 3,
      caughtAt: '2027-01-08T04:40:00+05:30',
      tripId: TRIP.id
    }),
    buildCatch({ species: 'Prawn', weightKg: 30, caughtAt: '2027-01-08T00:00:00+05:30', tripId: TRIP.id }),
    buildCatch({ species: 'Squid', weightKg: 7.5, caughtAt: '2027-01-07T23:59:00+05:30' }),
    buildCatch({ species: 'Oil sardine', weightKg: 60, caughtAt: '2026-12-20T06:00:00+05:30' }),
    buildCatch({ species: 'OIL SARDINE', weightKg: 15, caughtAt: '2026-12-21T06:00:00+05:30' }),
    buildCatch({ species: 'Crab', weightKg: 25, caughtAt: '2026-07-01T06:00:00+05:30' })
  ]
}

describe('catch log', () => {
  it('totals each IST day', async () => {
    await renderApp('/records', { records: RECORDS })

    expect(screen.root).toHaveTextContent(/Today42\.5 kg.*Yesterday7\.5 kg/)
  })

  it('shows the time, count, trip and weight of a catch', async () => {
    await renderApp('/records', { records: RECORDS })

    expect(screen.getByRole('button', { name: /^Seer fish/ })).toHaveTextContent(/12\.5 kg04:40 · 3 fish · Off Vypin/)
  })

  it('shows a catch whose trip was deleted', async () => {
    await renderApp('/records', { records: { catches: RECORDS.catches } })

    expect(screen.getByText('04:40 · 3 fish')).toBeVisible()
  })

  it('summarises the current month', async () => {
    await renderApp('/records', { records: RECORDS })

    expect(screen.getByRole('button', { name: /January so far/ })).toHaveTextContent(/50 kg.*1 trip · Mostly Prawn/)
  })
})

describe('catch totals', () => {
  it('opens from the summary with the current month selected', async () => {
    await renderApp('/records', { records: RECORDS })

    await pressControl(/January so far/)

    expect(screen.getByRole('radio', { name: 'January 2027: 50 kg' })).toBeChecked()
  })

  it('lists the species of the selected month and of its year', async () => {
    await renderApp('/catch-totals', { records: RECORDS })

    await pressControl('December 2026: 75 kg', 'radio')

    expect(screen.root).toHaveTextContent(/By fish in December 2026.*Oil sardine100%75 kgBy fish in 2026.*Crab25%25 kg/)
  })

  it('pages back as far as the earliest catch', async () => {
    await renderApp('/catch-totals', { records: RECORDS })
    await pressControl('August 2026: 0 kg', 'radio')

    await pressControl('Previous month')

    expect(screen.getByRole('radio', { name: 'July 2026: 25 kg' })).toBeChecked()
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled()
  })

  it('states that a month has no catches', async () => {
    await renderApp('/catch-totals', { records: RECORDS })

    await pressControl('October 2026: 0 kg', 'radio')

    expect(screen.getByText('No catch logged')).toBeVisible()
  })
})

describe('with 20,000 catches', () => {
  const catches = Array.from({ length: 20_000 }, (_, index) =>
    buildCatch({ species: 'Anchovy', caughtAt: toIsoString(TEST_TIME - index * 4 * HOUR_MS) })
  )

  it('renders only the rows near the viewport', async () => {
    await renderApp('/records', { isOnline: false, records: { catches } })

    expect(screen.getAllByText('Anchovy').length).toBeLessThan(30)
  })

  it('writes one storage key to save a catch', async () => {
    const app = await renderApp('/records', { isOnline: false, records: { catches } })
    const writeKey = jest.spyOn(app.services.openStorage(`records-${TEST_USER_ID}`), 'set')
    await pressControl('Log catch')

    await saveSeerFish()

    expect(writeKey.mock.calls).toEqual([[expect.stringMatching(/^catches\//), expect.stringContaining('Seer fish')]])
  })
})
