import { DAY_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'

import { createTideHandlers } from './tideHandlers'

const handlers = createTideHandlers()

function getCard() {
  return screen.getByRole('button', { name: /^Tide at/ })
}

describe("Home's tide card", () => {
  it('shows the trend, the next high and low, the distance and the source', async () => {
    await renderApp('/', { handlers })

    expect(getCard()).toHaveTextContent(
      ['Tide at Kochi · Rising', '14:30', 'High 1.00 m', '21:30', 'Low 0.30 m', '26.1 km from Munambam · INCOIS'].join(
        ''
      )
    )
  })

  it("names the weekday of tomorrow's tide", async () => {
    await renderApp('/', { handlers, currentTime: Date.parse('2027-01-08T20:00:00+05:30') })

    expect(getCard()).toHaveTextContent(/21:30Low 0.30 m03:30SatHigh 0.90 m/)
  })

  it('shows no trend in a gap', async () => {
    await renderApp('/', { handlers: createTideHandlers(event => event.kind === 'high') })

    expect(getCard()).toHaveTextContent(/^Tide at Kochi · Some tides are missing/)
  })

  it('opens Tides', async () => {
    await renderApp('/', { handlers })

    await pressControl(/^Tide at/)

    expect(screen.getByRole('heading', { name: 'Tides' })).toBeVisible()
  })

  it.each([
    ['No tide station near', { position: { lat: 10, lon: 73 } }],
    ['Tides not downloaded', { isOnline: false }]
  ])('shows "%s"', async (expectedText, options) => {
    await renderApp('/', { handlers, ...options })

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('says that the table has ended after 50 days offline', async () => {
    const app = await renderApp('/', { handlers })

    await app.restart('/', { isOnline: false, currentTime: TEST_TIME + 50 * DAY_MS })

    expect(screen.getByText('The tide table has ended')).toBeVisible()
  })
})
