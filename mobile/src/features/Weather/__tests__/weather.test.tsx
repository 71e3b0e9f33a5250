import { formatIstTime } from '@chakara/domain/time/ist'
import { Icon } from '@components/Elements/Icon'
import { fireEvent, screen, within } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl, pullToRefresh } from '@testSupport/userActions'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'

const CONDITIONS = {
  symbol: 'clear',
  windSpeedMps: 5,
  windDirDeg: 270,
  gustSpeedMps: 7.5,
  waveHeightM: 1.2,
  precipitationMm: 0.4,
  pressureHpa: 1010,
  temperatureC: 27,
  wavePeriodS: 9,
  waveDirDeg: 180,
  swellHeightM: 0.8,
  seaTemperatureC: 28.4,
  currentSpeedKn: 0.6,
  currentDirDeg: 270
}

/** `overridesByTime` maps an IST time of day to the values that replace `CONDITIONS` at that time. */
function renderWeather(overridesByTime = {}, options = {}) {
  const getHourOverrides = hour => ({ ...CONDITIONS, ...overridesByTime[formatIstTime(hour.time)] })

  return renderApp('/weather', { getHourOverrides, ...options })
}

function getRow(labelPrefix) {
  return screen.getAllByLabelText(new RegExp(`^${labelPrefix}`))[0]
}

/** Returns the clockwise rotation from north of the arrow beside `text`. */
function getArrowRotationDeg(text) {
  let element = screen.getByText(text)
  while (element.findAllByType(Icon).length === 0) element = element.parent

  return element.findByType(Icon).props.rotationDeg
}

describe('the 48-hour list', () => {
  it('shows wind, gusts, waves, rain and pressure', async () => {
    await renderWeather()

    expect(getRow('09:30')).toHaveTextContent(/^09:30\D*18.*W\D*27\D*1\.2\D*0\.4\D*1010/)
  })

  it('names every value for screen readers, in knots for the unit system nm', async () => {
    await renderWeather({}, { profile: { units: 'nm' } })

    expect(getRow('09:30')).toHaveAccessibleName(
      '09:30, Clear, Wind 10 knots, from W, Gusts 15 knots, Waves 1.2 m, Rain 0.4 mm, 1010 hPa'
    )
  })

  it('flags 10.8 m/s and not 10.79 m/s', async () => {
    await renderWeather({ '09:30': { windSpeedMps: 10.79 }, '10:30': { windSpeedMps: 10.8 } })

    expect(getRow('..:30, Strong wind')).toHaveTextContent(/^10:30/)
  })

  it('shows a dash for a missing value', async () => {
    await renderWeather({ '09:30': { waveHeightM: null, precipitationMm: null } })

    expect(getRow('09:30')).toHaveTextContent(/27\D*–\D*–\D*1010/)
  })

  it('starts at 03:30 when the time is 22:00 UTC', async () => {
    await renderWeather({}, { currentTime: Date.parse('2027-01-08T22:00:00Z') })

    expect(getRow('..:30')).toHaveTextContent(/^03:30/)
  })

  it.each([
    ['17:30', Sun],
    ['18:30', Moon]
  ])('shows the day or night symbol of a clear sky at %s', async (timeOfDay, expectedIcon) => {
    await renderWeather()

    expect(getRow(timeOfDay).findAllByType(Icon)[0].props.icon).toBe(expectedIcon)
  })

  it('selects the hour that is pressed in the chart', async () => {
    await renderWeather()

    fireEvent.press(screen.getByLabelText(/^Chart of wind/), { nativeEvent: { pageX: 17 } })
    await advanceTime(1000)

    expect(getRow('09:30')).toBeSelected()
  })

  it('credits the source', async () => {
    await renderWeather()

    expect(screen.getByText(/^Weather data by Open-Meteo.com/)).toBeVisible()
  })
})

describe('an opened hour', () => {
  beforeEach(async () => {
    await renderWeather()
    await pressControl(/^09:30/)
  })

  it('shows temperature, wave period, swell, sea temperature and current', () => {
    for (const text of ['27 °C', '9 s', '0.8 m', '28.4 °C', '0.6 knots']) expect(screen.getByText(text)).toBeVisible()
  })

  it('shows wind of 270° as "from W" with an arrow to the east', () => {
    expect(getArrowRotationDeg('from W')).toBe(90)
  })

  it('shows a current of 270° as "towards W" with an arrow to the west', () => {
    expect(getArrowRotationDeg('towards W')).toBe(270)
  })
})

describe('the 7-day list', () => {
  async function renderDays(overridesByTime) {
    await renderWeather(overridesByTime)
    await pressControl('7 days', 'radio')
  }

  it("shows a day's worst hour", async () => {
    await renderDays({ '02:30': { windSpeedMps: 12, waveHeightM: 3 } })

    expect(getRow('Sat, 9 Jan')).toHaveTextContent(/43km\/h · WStrong windHigh waves/)
  })

  it('leaves past hours out of today', async () => {
    await renderDays({ '02:30': { windSpeedMps: 12 } })

    expect(getRow('Today, 8 Jan')).toHaveTextContent(/18km\/h · WGusts/)
  })

  it('says that a day is incomplete', async () => {
    await renderDays({ '22:30': { windSpeedMps: null }, '23:30': { windSpeedMps: null } })

    expect(within(getRow('Thu, 14 Jan')).getByText('No forecast for 2 hours of this day')).toBeVisible()
  })

  it('opens a day into its hours', async () => {
    await renderDays()

    await pressControl(/^Sat, 9 Jan/)
    await advanceTime(1000)

    expect(getRow('..:30')).toHaveTextContent(/^00:30/)
  })
})

describe('a forecast request', () => {
  it('is not repeated by pull to refresh before expiresAt', async () => {
    const { api } = await renderWeather()
    api.requests = []

    await pullToRefresh()

    expect(api.listRequests('GET /weather')).toEqual([])
  })

  it('shows the loading state until its response', async () => {
    await renderApp('/weather', { handlers: { 'GET /weather': () => new Promise(() => {}) } })

    expect(screen.getByRole('progressbar')).toBeVisible()
  })

  it('shows "No forecast available offline" after status 503', async () => {
    const rejectRequest = () => Promise.reject(new ErrorResponse(503, 'forecast_unavailable'))
    await renderApp('/weather', { handlers: { 'GET /weather': rejectRequest } })

    expect(screen.getByText('No forecast available offline')).toBeVisible()
  })
})
