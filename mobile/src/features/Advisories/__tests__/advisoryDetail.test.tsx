import { HOUR_MS } from '@chakara/domain/time/durations'
import { speakText } from '@infrastructure/speech'
import { act, screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, flushUpdates, pressControl, pullToRefresh } from '@testSupport/userActions'
import { router } from 'expo-router'

jest.mock('@infrastructure/speech', () => ({ speakText: jest.fn(async () => true), stopSpeech: jest.fn() }))

// prettier-ignore
const AREA_AROUND_MUNAMBAM = { type: 'Polygon', coordinates: [[[76, 10], [76.3, 10], [76.3, 10.3], [76, 10.3], [76, 10]]] }

async function renderDetail(overrides = {}, options = {}) {
  const advisory = buildAdvisory(overrides)
  const app = await renderApp(`/advisories/${advisory.id}?region=${advisory.region}`, {
    advisories: [advisory],
    ...options
  })

  return { ...app, advisory }
}

afterEach(() => jest.restoreAllMocks())

describe('Advisory detail', () => {
  it.each([
    ['the course from the landing centre', {}, ['From Munambam, your landing centre', '270° W', '29.8 km']],
    ['the nearest point', {}, ['10° 10.920′ N', '075° 54.000′ E']],
    ['the region, validity and source', {}, ['Kerala', '7 Jan, 16:00 to 8 Jan, 23:59', 'INCOIS']],
    ['the depth of a zone', { depthM: 32 }, ['32 m']],
    ['the standard sentence for an empty body', { body: '' }, ['Fish are likely to gather along this line.']],
    ['the severity of a bloom', { type: 'bloom', bloomSeverity: 'high' }, ['Algal bloom', 'High']],
    ['the flow of a current', { type: 'current', currentSpeedKn: 0.6, currentDirDeg: 160 }, ['0.6 knots', '160° SSE']],
    ['the extent of a warning', { type: 'warning', geometry: null }, ['For the whole Kerala coast']],
    ['the body of a tide note', { type: 'tide_note', geometry: null, body: 'Silted.' }, ['Silted.']],
    ['the reason of a notice', { type: 'no_pfz', geometry: null, reason: 'fishing_ban' }, ['The fishing ban is on.']],
    ['the default landing centre of a distant region', { region: 'gujarat' }, ['From Veraval']]
  ])('shows %s', async (_description, overrides, expectedTexts) => {
    await renderDetail(overrides)

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible()
  })

  it('shows no bearing when the landing centre is inside the polygon', async () => {
    await renderDetail({ type: 'bloom', geometry: AREA_AROUND_MUNAMBAM })

    expect(screen.getByText('Munambam is inside this area')).toBeVisible()
    expect(screen.queryByText('Bearing')).toBeNull()
  })

  it('shows the course from a live position at sea', async () => {
    await renderDetail({}, { position: { lat: 10, lon: 75.9 } })

    expect(screen.getByText('000° N · 11.1 km')).toBeVisible()
  })

  it('warns of a zone beyond a sea boundary', async () => {
    await renderDetail({ region: 'south-tamil-nadu', geometry: { type: 'Point', coordinates: [79.8, 9.3] } })

    expect(screen.getByRole('alert')).toHaveTextContent(/Sri Lanka/)
  })

  it('offers no trip to an expired zone', async () => {
    await renderDetail({ validTo: '2027-01-07T23:59+05:30' })

    expect(screen.getByText('Expired')).toBeVisible()
    expect(screen.queryByText('Plan a trip here')).toBeNull()
  })

  it.each([
    ['Plan a trip here', '/trip/new', { region: 'kerala' }],
    ['Weather at this zone', '/weather', {}]
  ])('passes the zone from "%s" to %s', async (label, pathname, parameters) => {
    const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {})
    const { advisory } = await renderDetail()
    await pressControl(label)

    expect(navigate).toHaveBeenCalledWith({ pathname, params: { advisoryId: advisory.id, ...parameters } })
  })

  it('opens the Map with the advisory of another region selected', async () => {
    await renderDetail({ region: 'gujarat' })
    await pressControl('Show on the map')

    expect(screen.getByText('from Veraval')).toBeVisible()
  })
})

describe('Advisory detail without a stored advisory', () => {
  it('requests an advisory that is newer than the stored list', async () => {
    const app = await renderApp('/advisories')
    const advisory = buildAdvisory()
    app.api.advisories = [advisory]
    act(() => router.push(`/advisories/${advisory.id}?region=kerala`))
    await flushUpdates()

    expect(screen.getByText('Plan a trip here')).toBeVisible()
  })

  it('reports a withdrawal after a refresh', async () => {
    const { api } = await renderDetail()
    api.advisories = []
    await pullToRefresh()

    expect(screen.getByText('This advisory is no longer available')).toBeVisible()
  })

  it('reports an unknown id with an invalid region as unavailable', async () => {
    await renderApp('/advisories/unknown?region=atlantis')

    expect(screen.getByText('This advisory is no longer available')).toBeVisible()
  })

  it('does not claim a withdrawal while offline', async () => {
    await renderDetail({}, { isOnline: false })

    expect(screen.getByText('This advisory is not on your phone')).toBeVisible()
  })
})

describe('Advisory detail read aloud', () => {
  async function readAloud() {
    await pressControl('Read aloud')

    return speakText.mock.lastCall[0]
  }

  it('speaks the type, place, course, depth and validity in whole words', async () => {
    await renderDetail({ depthM: 32 })

    expect(await readAloud()).toBe(
      'Fishing zone. Off Munambam. 29.8 kilometres from Munambam, towards west, 270 degrees. 32 metres deep. ' +
        'Valid until Today, 23:59.'
    )
  })

  it('speaks the age of old data', async () => {
    const { setOnline } = await renderDetail()
    await setOnline(false)
    await advanceTime(9 * HOUR_MS)

    expect(await readAloud()).toMatch(/Last updated 9 hours ago\.$/)
  })

  it('speaks the expiry first', async () => {
    await renderDetail({ validTo: '2027-01-07T23:59+05:30' })

    expect(await readAloud()).toMatch(/^This advisory has ended\./)
  })
})
