import { act, screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, flushUpdates, pressControl } from '@testSupport/userActions'

const AT_SEA = { lat: 9.512, lon: 75.488 }
const zone = buildAdvisory({ title: 'Off Nattika' })

function getSubtitle() {
  return screen.getByText(/ · Last updated/)
}

describe('the default location', () => {
  it.each([
    ['at sea', { position: AT_SEA }, 'Your position', { lat: '9.5', lon: '75.5' }],
    ['without a fix', { isLocationAllowed: true }, 'Munambam', { lat: '10.2', lon: '76.15' }],
    ['in Hyderabad', { position: { lat: 17.39, lon: 78.49 } }, 'Munambam', { lat: '10.2', lon: '76.15' }],
    ['with location denied', {}, 'Sea off Kerala', { lat: '10.45', lon: '75.9' }]
  ])('%s', async (_description, options, expectedName, expectedQuery) => {
    const { api } = await renderApp('/weather', {
      ...options,
      handlers: { 'GET /advisories': () => new Promise(() => {}) }
    })
    await advanceTime(2000)

    expect(getSubtitle()).toHaveTextContent(`${expectedName} · Last updated just now`)
    expect(api.listRequests('GET /weather')).toMatchObject([{ query: expectedQuery }])
  })

  it('is the landing centre of another viewed region', async () => {
    const app = await renderApp('/weather', { position: AT_SEA })

    act(() => app.getSession().viewedRegionStore.setState({ regionId: 'gujarat' }))
    await flushUpdates()

    expect(getSubtitle()).toHaveTextContent(/^Veraval/)
  })

  it('is not requested while the location permission is unknown', async () => {
    const locationService = { checkAccess: () => new Promise(() => {}) }
    const { api } = await renderApp('/weather', { dependencies: { locationService } })

    expect(api.listRequests('GET /weather')).toEqual([])
  })

  it('becomes the position after the user turns location on', async () => {
    await renderApp('/weather', { position: AT_SEA, isLocationAllowed: false })

    await pressControl('Turn on')

    expect(getSubtitle()).toHaveTextContent(/^Your position/)
  })
})

describe('a selected location', () => {
  async function selectLocation(name) {
    await pressControl('Choose a place')
    await pressControl(name)
  }

  it('can be an active zone', async () => {
    await renderApp('/weather', { advisories: [zone] })

    await selectLocation(/^Off Nattika/)

    expect(getSubtitle()).toHaveTextContent(/^Off Nattika/)
  })

  it('is the zone of advisoryId', async () => {
    await renderApp(`/weather?advisoryId=${zone.id}`, { advisories: [zone] })

    expect(getSubtitle()).toHaveTextContent(/^Off Nattika/)
  })

  it('can change from a zone to the landing centre', async () => {
    await renderApp(`/weather?advisoryId=${zone.id}`, { advisories: [zone] })

    await selectLocation(/^Munambam/)

    expect(getSubtitle()).toHaveTextContent(/^Munambam/)
  })

  it('is reported as not found for an unknown advisoryId', async () => {
    await renderApp('/weather?advisoryId=unknown')

    expect(screen.getByText('Zone not found')).toBeVisible()
  })

  it('is the landing centre until the first fix for source=position', async () => {
    await renderApp('/weather?source=position', { isLocationAllowed: true })

    expect(screen.getByText('Finding your position. Until then, this is Munambam.')).toBeVisible()
  })
})
