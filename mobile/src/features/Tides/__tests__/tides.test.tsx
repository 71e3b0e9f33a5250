import { HOUR_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { buildAdvisory, MUNAMBAM } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl, pullToRefresh } from '@testSupport/userActions'

import { createTideHandlers } from './tideHandlers'

function renderTides(options) {
  return renderApp('/tides', { position: MUNAMBAM, handlers: createTideHandlers(), ...options })
}

function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replaceAll('\u00A0', ' '))
}

async function listStationOptions() {
  await pressControl(/^Tide station/)

  return screen
    .getAllByText(/^(Beypore|Kochi|Mangalore)$/)
    .slice(1)
    .map(element => element.props.children)
}

describe('the tide table', () => {
  it("lists today's tides", async () => {
    await renderTides()

    expect(listLabels(/^(High|Low) tide/)).toEqual([
      'High tide, 03:30, 0.90 m',
      'Low tide, 08:30, 0.20 m',
      'High tide, 14:30, 1.00 m',
      'Low tide, 21:30, 0.30 m'
    ])
  })

  it("shows rising and 0.60 m at 00:30, from yesterday's last low", async () => {
    await renderTides({ currentTime: Date.parse('2027-01-09T00:30:00+05:30') })

    expect(screen.getByText('0.60 m')).toBeVisible()
    expect(screen.getByText('Rising')).toBeVisible()
    expect(screen.getByText('High tide in 3 h 00 min')).toBeVisible()
  })

  it('moves to the next day at midnight', async () => {
    await renderTides({ currentTime: Date.parse('2027-01-08T23:30:00+05:30') })

    await advanceTime(HOUR_MS)

    expect(screen.getByRole('button', { name: 'Sat 9 Jan' })).toBeSelected()
  })

  it('shows the whole curve of day 45', async () => {
    await renderTides()

    await pressControl('Mon 22 Feb')

    expect(screen.getByLabelText('Tide curve for Mon 22 Feb, between 0.20 m and 1.00 m.')).toBeVisible()
    expect(screen.getByText('0.80 m between lowest and highest')).toBeVisible()
  })

  it('shows no curve and no trend between two highs', async () => {
    await renderTides({ handlers: createTideHandlers(event => event.kind === 'high') })

    expect(screen.getByText(/^Some tides are missing/)).toBeVisible()
    expect(screen.queryByLabelText(/^Tide curve/)).toBeNull()
    expect(screen.queryByText(/Rising|Falling/)).toBeNull()
  })

  it('shows the sun and the moon', async () => {
    await renderTides({ currentTime: Date.parse('2026-10-07T03:10:00+05:30') })

    expect(listLabels(/^Sun(rise|set)/)).toEqual(['Sunrise 06:13', 'Sunset 18:12'])
    expect(screen.getByText('New moon in 3 days')).toBeVisible()
  })

  it('names the source and the datum', async () => {
    await renderTides()

    expect(screen.getByText(/^Tides from INCOIS. Predicted heights above chart datum/)).toBeVisible()
  })

  it('shows only active tide notes', async () => {
    const advisories = [
      buildAdvisory({ type: 'tide_note', title: 'Shallow channel' }),
      buildAdvisory({ type: 'tide_note', title: 'Shallow bar', validTo: '2027-01-08T00:00:00.000Z' })
    ]
    await renderTides({ advisories })

    expect(screen.getByText(/^Shallow/)).toHaveTextContent('Shallow channel · INCOIS')
  })

  it('requests the table again on pull to refresh', async () => {
    const { api } = await renderTides()

    await pullToRefresh()

    expect(api.listRequests('GET /tides')).toHaveLength(2)
  })
})

describe('the station', () => {
  it('is the nearest one, with its distance', async () => {
    await renderTides()

    expect(screen.getByLabelText(/^Tide station/)).toHaveTextContent('KochiNearest · 26.1 km from you')
  })

  it('has every station as an option, nearest first', async () => {
    await renderTides()

    expect(await listStationOptions()).toEqual(['Kochi', 'Beypore', 'Mangalore'])
  })

  it("has the home region's stations as options when location is denied", async () => {
    await renderTides({ position: undefined })

    expect(await listStationOptions()).toEqual(['Kochi', 'Beypore'])
  })

  it('is not chosen automatically beyond 150 km', async () => {
    await renderTides({ position: { lat: 10, lon: 73 } })

    expect(screen.getByText('No tide station near')).toBeVisible()
  })

  it('can be chosen by the user beyond 150 km', async () => {
    await renderTides({ position: { lat: 10, lon: 73 } })

    await pressControl('Choose a station')
    await pressControl(/^Mangalore/)

    expect(listLabels(/^(High|Low) tide/)).toHaveLength(4)
  })

  it('is the nearest stored one while offline', async () => {
    const app = await renderTides()
    app.location.position = { lat: 10.8, lon: 75.8 }

    await app.restart('/tides', { isOnline: false })

    expect(screen.getByLabelText(/^Tide station/)).toHaveTextContent('Kochi105.6 km from you')
  })
})
