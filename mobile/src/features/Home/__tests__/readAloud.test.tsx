import { HOUR_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { buildAdvisory, MUNAMBAM, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'
import * as Speech from 'expo-speech'

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }))

const provenance = { source: 'INCOIS', datum: 'chart_datum' }
const station = { id: 'kochi', name: 'Kochi', region: 'kerala', lat: 9.97, lon: 76.27, lastEventTime: '2027-03-01' }
const highTide = { ...provenance, stationId: 'kochi', time: '2027-01-08T08:00:00.000Z', kind: 'high', heightM: 0.9 }

function renderHome(voices = [{ identifier: 'en-in-local', language: 'en-IN' }]) {
  Speech.speak.mockClear()
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices)

  return renderApp('/', {
    position: MUNAMBAM,
    advisories: [buildAdvisory(), buildAdvisory({ type: 'warning', geometry: null, title: 'Swell surge' })],
    getHourOverrides: () => ({ windSpeedMps: 5, windDirDeg: 270, waveHeightM: 1.2 }),
    handlers: {
      'GET /tide-stations': () => ({ stations: [{ ...station, ...provenance }] }),
      'GET /tides': () => ({ events: [highTide] })
    }
  })
}

describe('read aloud on Home', () => {
  it('speaks the warning, wind, waves, tide and nearest zone in that order', async () => {
    await renderHome()

    await pressControl('Read aloud')

    expect(Speech.speak.mock.lastCall[0]).toBe(
      'Swell surge. Official warning, Kerala, until 23:59. ' +
        'The wind is 18 kilometres an hour. It blows from the west. The waves are 1.2 metres high. ' +
        'High tide is at 13:30. The nearest fishing zone is 29.8 kilometres from Munambam, towards west, 270 degrees.'
    )
  })

  it('ends with the age of old data', async () => {
    const app = await renderHome()
    await app.restart('/', { isOnline: false, currentTime: TEST_TIME + 9 * HOUR_MS })

    await pressControl('Read aloud')

    expect(Speech.speak.mock.lastCall[0]).toMatch(/Last updated 9 hours ago\.$/)
  })

  it('stops when another screen opens', async () => {
    await renderHome()
    await pressControl('Read aloud')
    Speech.stop.mockClear()

    await pressControl(/1 fishing zone/)

    expect(Speech.stop).toHaveBeenCalledTimes(1)
  })

  it('prefers a voice that works offline', async () => {
    await renderHome([
      { identifier: 'en-in-x-ene-network', language: 'en-IN' },
      { identifier: 'en-gb-x-gba-local', language: 'en-GB' }
    ])

    await pressControl('Read aloud')

    expect(Speech.speak.mock.lastCall[1].voice).toBe('en-gb-x-gba-local')
  })

  it('says so when the phone has no voice for the language', async () => {
    await renderHome([{ identifier: 'fr-local', language: 'fr-FR' }])

    await pressControl('Read aloud')

    expect(screen.getByText('This phone has no voice for your language')).toBeVisible()
  })
})
