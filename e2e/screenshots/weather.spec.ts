import { DAY_MS, HOUR_MS } from '@chakara/domain/time/durations'

import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'
import { DEFAULT_VIEWPORT } from '../support/phone'

const MUNAMBAM = { lat: 10.182, lon: 76.172 }

async function openWeather(phone, url = '/weather') {
  await phone.restart(url)
  await phone.getText('Wind and gusts').waitFor()
}

// A change of viewport resets the scroll position, so each size has its own test.
for (const viewport of [DEFAULT_VIEWPORT, { width: 360, height: 640 }, { width: 320, height: 640 }]) {
  const longTextVariants = viewport.width === 320 ? [{ language: 'ta' }, { fontScale: 2 }] : []
  const variants = [{ theme: 'night' }, { theme: 'day' }, ...longTextVariants].map(variant => ({
    ...variant,
    viewport
  }))

  async function captureAtViewport(phone, name) {
    await captureScreen(phone, name, variants)
    await phone.page.setViewportSize(viewport)
  }

  test(`weather at ${viewport.width} dp`, async ({ createPhone, backend }) => {
    const phone = await createPhone({ viewport })
    await backend.seedSampleData()
    await phone.setPosition(MUNAMBAM)
    await phone.signIn()
    await openWeather(phone, '/weather?source=landingCentre')
    await captureAtViewport(phone, 'weather-hours')
    await phone.getControl(/^Chart of wind/, 'img').click({ position: { x: 0.28 * viewport.width, y: 80 } })
    await phone.pressControl(/^16:30, Strong wind/)
    await captureAtViewport(phone, 'weather-hour-details')
    await phone.pressControl('7 days', 'radio')
    await captureAtViewport(phone, 'weather-days')
    await phone.pressControl(/^Sun, 11 Oct/)
    await captureAtViewport(phone, 'weather-day-hours')
    await phone.pressControl('Choose a place')
    await captureAtViewport(phone, 'weather-places')
  })
}

test('weather offline', async ({ phone }) => {
  await phone.setPosition(MUNAMBAM)
  await phone.signIn()
  await openWeather(phone)
  await phone.setOnline(false)
  await phone.setPosition({ lat: 10.05, lon: 75.92 })
  await phone.advanceTime(5 * DAY_MS + 14 * HOUR_MS)
  await openWeather(phone)
  await captureScreen(phone, 'weather-stale')
  await phone.advanceTime(3 * DAY_MS)
  await phone.getText('The saved forecast has ended').waitFor()
  await captureScreen(phone, 'weather-ended')
})

test('weather in a storm, with location denied and a partial last day', async ({ phone, backend }) => {
  const { fetchForecast } = backend.forecastProvider
  backend.forecastProvider.fetchForecast = async position => {
    const forecast = await fetchForecast(position)
    const hourly = forecast.hourly.slice(0, 100).map(hour => ({
      ...hour,
      windSpeedMps: hour.windSpeedMps ** 2 / 4.8,
      gustSpeedMps: hour.windSpeedMps ** 2 / 3.6,
      waveHeightM: 2 * hour.waveHeightM,
      pressureHpa: null
    }))

    return { ...forecast, hourly }
  }
  await phone.signIn()
  await openWeather(phone)
  await captureScreen(phone, 'weather-denied')
  await phone.setOnline(false)
  await phone.advanceTime(8 * HOUR_MS)
  await captureScreen(phone, 'weather-storm-hours')
  await phone.pressControl('7 days', 'radio')
  await captureScreen(phone, 'weather-storm-days')
})

test('weather without a forecast', async ({ phone, backend }) => {
  backend.forecastProvider.fetchForecast = () => Promise.reject(new Error('The provider is unavailable'))
  await phone.page.route('/api/weather*', () => {})
  await phone.signIn()
  await phone.restart('/weather')
  await phone.getControl('Loading', 'progressbar').waitFor()
  await captureScreen(phone, 'weather-loading')
  await phone.page.unrouteAll()
  await phone.restart('/weather')
  await phone.getControl('Try again').waitFor()
  await captureScreen(phone, 'weather-error')
  await phone.setOnline(false)
  await captureScreen(phone, 'weather-offline')
  await phone.restart('/weather?advisoryId=unknown')
  await phone.getText('Zone not found').waitFor()
  await captureScreen(phone, 'weather-zone-not-found')
})
