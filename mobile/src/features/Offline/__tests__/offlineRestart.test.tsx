import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'
import { createTideHandlers } from '@features/Tides/__tests__/tideHandlers'
import { screen } from '@testing-library/react-native'
import { MUNAMBAM, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl } from '@testSupport/userActions'

/** Opens Settings online at Munambam on 8 January, so that only the prefetch stores data, and restarts offline. */
async function restartOffline(url, elapsedDayCount, position = MUNAMBAM) {
  const app = await renderApp('/settings', { position: MUNAMBAM, handlers: createTideHandlers() })
  app.location.position = position
  await app.restart(url, { isOnline: false, currentTime: TEST_TIME + elapsedDayCount * DAY_MS })

  return app
}

describe('Weather after an offline restart', () => {
  it('shows the forecast on day 0', async () => {
    await restartOffline('/weather', 0)

    expect(screen.getByText('Offline')).toBeVisible()
    expect(screen.getByLabelText(/^09:30/)).toBeVisible()
  })

  it('advances the age while it is open', async () => {
    await restartOffline('/weather', 0)

    await advanceTime(2 * HOUR_MS)

    expect(screen.getByText('Last updated 2 hours ago')).toBeVisible()
  })

  it('starts at 11 January with an age of 3 days on day 3', async () => {
    await restartOffline('/weather', 3)

    await pressControl('7 days', 'radio')

    expect(screen.getAllByLabelText(/^\w+, \d+ Jan/)[0]).toHaveAccessibleName(/^Today, 11 Jan/)
    expect(screen.getByText('Last updated 3 days ago')).toBeVisible()
  })

  it.each([8, 12, 45])('says that the forecast has ended, and shows no wind, on day %d', async elapsedDayCount => {
    await restartOffline('/weather', elapsedDayCount)

    expect(screen.getByText('The saved forecast has ended')).toBeVisible()
    expect(screen.getByText(`Last updated ${elapsedDayCount} days ago`)).toBeVisible()
    expect(screen.queryByText(/km\/h/)).toBeNull()
  })

  it('shows the distance 30 km from the stored point', async () => {
    await restartOffline('/weather', 0, { lat: 9.93, lon: 76.15 })

    expect(screen.getByText('Forecast for a point 30.0 km away')).toBeVisible()
  })

  it('shows no forecast 110 km from the stored point', async () => {
    await restartOffline('/weather', 0, { lat: 9.21, lon: 76.15 })

    expect(screen.getByText('No forecast available offline')).toBeVisible()
  })

  it('replaces an ended forecast when the signal returns', async () => {
    const app = await restartOffline('/weather', 8)

    await app.setOnline(true)

    expect(screen.getByText('Your position · Last updated just now')).toBeVisible()
  })
})

describe('Tides after an offline restart', () => {
  it.each([
    [0, 'Fri 8 Jan'],
    [3, 'Mon 11 Jan'],
    [8, 'Sat 16 Jan'],
    [45, 'Mon 22 Feb']
  ])('shows the present height and a whole curve on day %d', async (elapsedDayCount, expectedDate) => {
    await restartOffline('/tides', elapsedDayCount)

    expect(screen.getByRole('button', { name: expectedDate })).toBeSelected()
    expect(screen.getByText('0.25 m')).toBeVisible()
    expect(screen.queryByText(/missing/)).toBeNull()
  })
})
