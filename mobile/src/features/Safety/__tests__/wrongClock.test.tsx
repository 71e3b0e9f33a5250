import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'
import { toIsoString } from '@chakara/domain/time/ist'
import { screen } from '@testing-library/react-native'
import { buildSyncResponse } from '@testSupport/fakeApi'
import { buildForecast, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { setAppState } from '@testSupport/userActions'

const CALM_HOUR = { windSpeedMps: 5, waveHeightM: 1.2, symbol: 'clear' }
const NOTICE_PATTERN = /Check the phone’s date, time and time zone/

/** The server's time is `TEST_TIME`, and the phone's is `clockErrorMs` later. */
function renderWithClockError(clockErrorMs) {
  const handlers = {
    'POST /sync': ({ body }) => buildSyncResponse(body, { serverTime: toIsoString(TEST_TIME) }),
    'GET /weather': ({ query }) =>
      buildForecast({ lat: Number(query.lat), lon: Number(query.lon) }, TEST_TIME, () => CALM_HOUR)
  }

  return renderApp('/', { currentTime: TEST_TIME + clockErrorMs, handlers })
}

describe('a wrong clock', () => {
  it.each([
    ['3 days behind', -3 * DAY_MS],
    ['5.5 hours ahead', 5.5 * HOUR_MS]
  ])('prevents "No warnings" when it is %s', async (_description, clockErrorMs) => {
    await renderWithClockError(clockErrorMs)

    expect(screen.getByText('Cannot check for warnings')).toBeVisible()
  })

  it("replaces Home's current wind with the notice", async () => {
    await renderWithClockError(-3 * DAY_MS)

    expect(screen.getByText(NOTICE_PATTERN)).toBeVisible()
    expect(screen.queryByText('18 km/h')).toBeNull()
  })

  it('does not reduce the age of a forecast', async () => {
    const app = await renderWithClockError(-3 * DAY_MS)

    await app.restart('/weather', { isOnline: false, currentTime: TEST_TIME })

    expect(screen.getByText('Last updated 3 days ago')).toBeVisible()
  })

  it.each(['/weather', '/tides', '/advisories', '/map'])('is reported on %s after a reset while offline', async url => {
    const app = await renderWithClockError(0)

    await app.restart(url, { isOnline: false, currentTime: TEST_TIME - 3 * DAY_MS })

    expect(screen.getByText(NOTICE_PATTERN)).toBeVisible()
  })

  it('is no longer reported after the user corrects it', async () => {
    await renderWithClockError(-3 * DAY_MS)

    await setAppState('background')
    jest.setSystemTime(TEST_TIME)
    await setAppState('active')

    expect(screen.getByText('No warnings as of 09:30')).toBeVisible()
  })
})
