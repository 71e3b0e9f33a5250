import { HOUR_MS } from '@chakara/domain/time/durations'
import { fireEvent, screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, flushUpdates, pressControl, pullToRefresh, selectOption } from '@testSupport/userActions'

const buildPoint = (lon, lat) => ({ type: 'Point', coordinates: [lon, lat] })
const buildNotice = reason => buildAdvisory({ type: 'no_pfz', geometry: null, reason, body: 'Next issue on Monday.' })
const getButton = name => screen.getByRole('button', { name })

describe('Advisories', () => {
  it('lists zones nearest first with distance, bearing, depth and validity', async () => {
    const farZone = buildAdvisory({ title: 'Off Chavakkad', geometry: buildPoint(75.6, 10.6) })
    await renderApp('/advisories', { advisories: [farZone, buildAdvisory({ depthM: 32 })] })

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Off / })
    expect(screen.getByText('Nearest first, from Munambam')).toBeVisible()
    expect(firstRow).toHaveTextContent('29.8 km270° WOff Munambam · 32 m deep · until 23:59')
    expect(secondRow).toHaveTextContent(/Off Chavakkad/)
  })

  it('lists zones of a neighbouring region without counting them', async () => {
    await renderApp('/advisories', {
      profile: { landingCentre: { name: 'Kasaragod', lat: 12.48, lon: 74.98 } },
      advisories: [buildAdvisory(), buildAdvisory({ region: 'karnataka', title: 'Off Mangaluru' })]
    })

    expect(getButton('Fishing zones 1')).toBeVisible()
    expect(screen.getByText('Includes 1 from nearby coasts: Karnataka')).toBeVisible()
    expect(getButton(/Off Mangaluru/)).toBeVisible()
  })

  it('names the region of a warning that has no geometry', async () => {
    const warning = buildAdvisory({ type: 'warning', region: 'south-tamil-nadu', geometry: null, title: 'High waves' })
    await renderApp('/advisories?type=warning', { advisories: [warning] })

    expect(getButton(/High waves/)).toHaveTextContent(/Official warning · South Tamil Nadu/)
  })

  it('lists an upcoming zone without counting it', async () => {
    await renderApp('/advisories', { advisories: [buildAdvisory({ validFrom: '2027-01-08T16:00+05:30' })] })

    expect(getButton('Fishing zones')).toBeVisible()
    expect(getButton(/Off Munambam/)).toHaveTextContent(/Starts 16:00/)
  })

  it('moves a zone to the expired group while offline', async () => {
    const app = await renderApp('/advisories', { advisories: [buildAdvisory()] })
    await app.setOnline(false)
    await advanceTime(15 * HOUR_MS)

    expect(screen.getByText('Expired · from Munambam')).toBeVisible()
    expect(screen.getByText('Last updated 15 hours ago')).toBeVisible()
  })

  it('shows another type when its chip is pressed', async () => {
    const current = buildAdvisory({
      type: 'current',
      title: 'Coastal current',
      currentSpeedKn: 0.6,
      currentDirDeg: 270
    })
    await renderApp('/advisories', { advisories: [current] })
    await pressControl('Currents 1')

    expect(getButton(/Coastal current/)).toHaveTextContent(/0.6 knots towards W/)
  })

  it('puts the warnings chip first when a warning is upcoming', async () => {
    const warning = buildAdvisory({ type: 'warning', geometry: null, validFrom: '2027-01-08T16:00+05:30' })
    await renderApp('/advisories', { advisories: [warning] })

    expect(screen.getAllByRole('button', { name: /^(Warnings|Fishing zones)/ })[0]).toHaveTextContent('Warnings 1')
  })

  it('opens one Advisory detail on a double press', async () => {
    await renderApp('/advisories', { advisories: [buildAdvisory()] })
    const row = getButton(/Off Munambam/)
    fireEvent.press(row)
    fireEvent.press(row)
    await flushUpdates()
    await pressControl('Back')

    expect(screen.getByText('Nearest first, from Munambam')).toBeVisible()
  })

  it('replaces the list with an empty one on refresh', async () => {
    const app = await renderApp('/advisories', { advisories: [buildAdvisory()] })
    app.api.advisories = []
    await pullToRefresh()

    expect(screen.queryByText(/Off Munambam/)).toBeNull()
  })
})

describe('Advisories route parameters', () => {
  const advisories = [buildAdvisory(), buildAdvisory({ region: 'goa', type: 'bloom', title: 'Bloom off Betul' })]

  it('shows the region and type of a notification', async () => {
    await renderApp('/advisories?region=goa&type=bloom', { advisories })

    expect(screen.getByText('Bloom off Betul')).toBeVisible()
  })

  it('lets the region picker override the region parameter', async () => {
    await renderApp('/advisories?region=goa', { advisories })
    await selectOption('Region', 'Kerala')

    expect(getButton(/Off Munambam/)).toBeVisible()
  })

  it('ignores invalid values', async () => {
    await renderApp('/advisories?region=atlantis&type=whale', { advisories })

    expect(getButton(/Off Munambam/)).toBeVisible()
  })
})

describe('Advisories without zones', () => {
  it.each([
    ['cloud cover', { advisories: [buildNotice('cloud_cover')] }, 'Clouds hid the sea from the satellite.'],
    ['a fishing ban', { advisories: [buildNotice('fishing_ban')] }, 'The fishing ban is on.'],
    ['an empty list', { advisories: [] }, 'No fishing zones yet'],
    ['a list that was never downloaded', { isOnline: false }, 'Fishing zones not downloaded']
  ])('explains %s', async (_description, options, expectedText) => {
    await renderApp('/advisories', options)

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('opens the notice that states the reason', async () => {
    await renderApp('/advisories', { advisories: [buildNotice('cloud_cover')] })
    await pressControl('Read the notice')

    expect(screen.getByText('Next issue on Monday.')).toBeVisible()
  })

  it('does not report an absence of warnings before the first download', async () => {
    await renderApp('/advisories?type=warning', { isOnline: false })

    expect(screen.getByText('Advisories not downloaded')).toBeVisible()
  })

  it('shows a skeleton during the first request', async () => {
    await renderApp('/advisories', { handlers: { 'GET /advisories': () => new Promise(() => {}) } })

    expect(screen.getByRole('progressbar')).toBeVisible()
  })
})
