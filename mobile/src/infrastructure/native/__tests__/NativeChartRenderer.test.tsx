import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec'
import { Camera, GeoJSONSource, Layer, Map, TransformRequestManager } from '@maplibre/maplibre-react-native'
import { act, screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { flushUpdates, pressControl, selectOption } from '@testSupport/userActions'
import { Platform } from 'react-native'

import { extractChartFiles } from '../chartFiles'
import { NativeChartRenderer } from '../NativeChartRenderer'

const CHART_URLS = {
  tilesUrl: 'pmtiles://file:///cache/chart.pmtiles',
  glyphsUrl: 'file:///cache/glyphs/{fontstack}/{range}.pbf'
}
const mockEaseTo = jest.fn()

jest.mock('../chartFiles', () => ({ extractChartFiles: jest.fn() }))
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: ({ children }) => children,
  GeoJSONSource: ({ children }) => children,
  Layer: () => null,
  Camera: ({ ref }) => void (ref.current = { easeTo: mockEaseTo }),
  TransformRequestManager: { addUrlTransform: jest.fn() }
}))

const listProps = component => screen.UNSAFE_getAllByType(component).map(({ props }) => props)

async function renderNativeChart() {
  const app = await renderApp('/map', {
    advisories: [buildAdvisory()],
    dependencies: { ChartRenderer: NativeChartRenderer }
  })
  const layout = { width: 390, height: 700 }
  act(() => void screen.getByLabelText('Sea chart').props.onLayout({ nativeEvent: { layout } }))
  await flushUpdates()

  return { setTheme: theme => act(() => app.services.preferencesStore.setState({ theme })) }
}

async function sendMapEvent(name, nativeEvent) {
  act(() => void listProps(Map)[0][name]({ nativeEvent }))
  await flushUpdates()
}

function getCompleteStyle() {
  const [{ mapStyle }] = listProps(Map)
  const overlaySources = listProps(GeoJSONSource).map(({ id, data }) => [id, { type: 'geojson', data }])

  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...mapStyle.layers, ...listProps(Layer)]
  }
}

beforeEach(() => {
  mockEaseTo.mockClear()
  extractChartFiles.mockResolvedValue(CHART_URLS)
})

describe('NativeChartRenderer style', () => {
  it.each(['day', 'night'])('passes the style validator with its overlays in the %s theme', async theme => {
    const { setTheme } = await renderNativeChart()
    setTheme(theme)

    expect(validateStyleMin(getCompleteStyle())).toEqual([])
  })

  it('has no http URL', async () => {
    await renderNativeChart()

    expect(JSON.stringify(getCompleteStyle())).not.toMatch(/https?:/)
  })

  if (Platform.OS === 'ios') {
    it('rewrites the URL of the default style to one without a host', () => {
      const [{ find, replace }] = TransformRequestManager.addUrlTransform.mock.lastCall

      expect('https://tiles.example/style.json'.replace(new RegExp(find), replace)).toBe('about:blank')
    })
  }
})

describe('NativeChartRenderer camera', () => {
  it('creates a new map at the visible camera when the theme changes', async () => {
    const { setTheme } = await renderNativeChart()
    await sendMapEvent('onRegionDidChange', { center: [75.2, 11.4], zoom: 10 })
    setTheme('night')
    await sendMapEvent('onDidFinishLoadingStyle')

    expect(listProps(Camera)[0].initialViewState).toEqual({ center: [75.2, 11.4], zoom: 10 })
    expect(mockEaseTo).not.toHaveBeenCalled()
  })

  it('defers a camera change until the style has loaded', async () => {
    await renderNativeChart()
    await selectOption('Region', 'Gujarat')
    expect(mockEaseTo).not.toHaveBeenCalled()

    await sendMapEvent('onDidFinishLoadingStyle')
    expect(mockEaseTo.mock.lastCall[0].center[0]).toBeCloseTo(70.378)
  })
})

describe('NativeChartRenderer events', () => {
  it('reads a press as longitude, latitude', async () => {
    await renderNativeChart()
    await sendMapEvent('onPress', { lngLat: [75.9, 10.2] })

    expect(screen.getByText('Off Munambam')).toBeVisible()
  })

  it('reports a style that fails to load', async () => {
    await renderNativeChart()
    await sendMapEvent('onDidFailLoadingMap')

    expect(screen.getByText('The chart could not be opened.')).toBeVisible()
  })

  it('retries a failed extraction', async () => {
    extractChartFiles.mockRejectedValueOnce(new Error('ENOSPC'))
    await renderNativeChart()
    await pressControl('Try again')

    expect(getCompleteStyle().glyphs).toBe(CHART_URLS.glyphsUrl)
  })
})
