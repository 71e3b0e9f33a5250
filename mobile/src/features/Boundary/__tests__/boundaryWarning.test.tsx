import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'
import { act, screen } from '@testing-library/react-native'
import { MUNAMBAM, TEST_TIME } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, flushUpdates, pressControl, setAppState } from '@testSupport/userActions'
import * as Speech from 'expo-speech'
import { Vibration } from 'react-native'

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'en-in-local', language: 'en-IN' }],
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: async () => {}
}))

// At 9.15° N the Sri Lanka line is at 79.5333° E.
const WATCH_POSITION = { lat: 9.15, lon: 79.35 }
const CAUTION_POSITION = { lat: 9.15, lon: 79.46 }
const ALARM_POSITION = { lat: 9.15, lon: 79.52 }
const BEYOND_POSITION = { lat: 9.15, lon: 79.55 }
const LOST_TEXT = 'GPS lost. The boundary warning cannot update.'

const vibrate = jest.spyOn(Vibration, 'vibrate')

/** Settings does not use the receiver itself. */
function openSettingsAt(position) {
  return renderApp('/settings', { position, isOnline: false, profile: { recordKeeping: false } })
}

async function moveThrough(app, longitudes) {
  for (const lon of longitudes) await app.location.sendReading({ lat: 9.15, lon })
  await flushUpdates()
}

function listSpokenTexts() {
  return Speech.speak.mock.calls.map(([text]) => text)
}

beforeEach(() => jest.clearAllMocks())

describe('the boundary warning', () => {
  it('is absent 20 km from the line', async () => {
    await openSettingsAt(WATCH_POSITION)

    expect(screen.queryByRole('alert')).toBeNull()
  })

  it.each([
    ['Near the Sri Lanka boundary', 'Go west to move away.', '8.1 km', CAUTION_POSITION],
    ['Danger! The Sri Lanka boundary is very close', 'Turn away now. Go west.', '1.5 km', ALARM_POSITION],
    ['You have crossed the Sri Lanka boundary', 'Turn back now. Go west.', '1.8 km', BEYOND_POSITION]
  ])('shows "%s"', async (title, instruction, distance, position) => {
    await openSettingsAt(position)

    expect(screen.getByRole('alert')).toHaveTextContent(title)
    expect(screen.getByText(instruction)).toBeVisible()
    expect(screen.getByLabelText(`The line is ${distance} away.`)).toBeVisible()
  })

  it('vibrates once for each level while the position jitters around the thresholds', async () => {
    const app = await openSettingsAt(WATCH_POSITION)

    await moveThrough(app, [79.443, 79.441, 79.443, 79.516, 79.514, 79.516, 79.534, 79.533, 79.534])

    expect(vibrate).toHaveBeenCalledTimes(3)
  })

  it("speaks English when the phone has no voice for the app's language", async () => {
    const app = await openSettingsAt(WATCH_POSITION)
    app.services.i18n.addResource('ta', 'translation', 'boundary.title.alarm', 'ஆபத்து')
    await act(() => app.services.i18n.changeLanguage('ta'))

    await moveThrough(app, [79.52])

    expect(listSpokenTexts()).toEqual([
      'Danger! The Sri Lanka boundary is very close. The line is 1.5 kilometres away. Turn away now. Go west.'
    ])
  })

  it('ignores an hour-old position from the system cache', async () => {
    await openSettingsAt({ ...BEYOND_POSITION, measuredAt: TEST_TIME - HOUR_MS })

    expect(screen.queryByRole('alert')).toBeNull()
  })
})

describe('a warning without a live reading', () => {
  it('shows the last known distance with its age, and no direction', async () => {
    await openSettingsAt(ALARM_POSITION)

    await advanceTime(3.5 * MINUTE_MS)

    expect(screen.getByText('Last known: 1.5 km from the Sri Lanka boundary, 3 min ago.')).toBeVisible()
    expect(screen.queryByText(/Go west/)).toBeNull()
  })

  it('announces the loss once', async () => {
    await openSettingsAt(ALARM_POSITION)

    await advanceTime(2 * MINUTE_MS)
    await advanceTime(2 * MINUTE_MS)

    expect(listSpokenTexts().slice(1)).toEqual([LOST_TEXT])
  })

  it('says that location was turned off', async () => {
    const app = await openSettingsAt(ALARM_POSITION)

    await setAppState('background')
    Object.assign(app.location, { isAllowed: false, position: undefined })
    await setAppState('active')

    expect(screen.getByRole('alert')).toHaveTextContent('Location is off. The boundary warning cannot update.')
  })

  it('can be hidden until the next reading', async () => {
    const app = await openSettingsAt(ALARM_POSITION)
    await advanceTime(2 * MINUTE_MS)

    await pressControl('Hide until GPS is back')
    expect(screen.queryByRole('alert')).toBeNull()

    await moveThrough(app, [79.52])
    expect(screen.getByRole('alert')).toHaveTextContent(/^Danger!/)
  })
})

describe('the receiver', () => {
  it('stays on 20 km from the line', async () => {
    const app = await openSettingsAt(WATCH_POSITION)

    expect(app.location.isReceiverOn()).toBe(true)
  })

  it('stops in the background', async () => {
    const app = await openSettingsAt(WATCH_POSITION)

    await setAppState('background')

    expect(app.location.isReceiverOn()).toBe(false)
  })

  it('stops after one reading far from every line', async () => {
    const app = await openSettingsAt(MUNAMBAM)

    expect(app.location.isReceiverOn()).toBe(false)
  })

  it('takes another sample after 15 minutes', async () => {
    const app = await openSettingsAt(MUNAMBAM)

    app.location.position = CAUTION_POSITION
    await advanceTime(16 * MINUTE_MS)

    expect(screen.getByRole('alert')).toHaveTextContent('Near the Sri Lanka boundary')
  })
})
