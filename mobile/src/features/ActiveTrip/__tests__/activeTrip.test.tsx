import { buildCatch } from '@chakara/domain/records/__tests__/builders'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { flushUpdates, pressControl } from '@testSupport/userActions'
import { router } from 'expo-router'

import { openActiveTrip, TRIP_ID, TRIP_URL } from './openActiveTrip'

let mockWakeLockCount = 0

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    require('react').useEffect(() => {
      mockWakeLockCount += 1

      return () => void (mockWakeLockCount -= 1)
    }, [])
  }
}))

async function openSettings() {
  act(() => router.push('/settings'))
  await flushUpdates()
}

describe('the active trip', () => {
  it('shows the time at sea', async () => {
    await openActiveTrip()

    expect(screen.getByText('At sea for 1 h 02 min · Offline')).toBeVisible()
  })

  it('sums the catches of this trip only', async () => {
    const catches = [{ tripId: TRIP_ID, weightKg: 30 }, { tripId: TRIP_ID, weightKg: 12.5 }, { weightKg: 7 }]

    await openActiveTrip({ catches: catches.map(buildCatch) })

    expect(screen.getByText('42.5 kg')).toBeVisible()
  })

  it('keeps the screen awake only while it is focused', async () => {
    await openActiveTrip()
    expect(mockWakeLockCount).toBe(1)

    await openSettings()
    expect(mockWakeLockCount).toBe(0)
  })

  it('runs the receiver only while it is focused', async () => {
    const app = await openActiveTrip()
    expect(app.location.isReceiverOn()).toBe(true)

    await openSettings()
    expect(app.location.isReceiverOn()).toBe(false)
  })

  it.each([
    ['Help', '/help'],
    ['Log catch', '/catch/new'],
    ['Trip details', `/trip/${TRIP_ID}`]
  ])('opens %s', async (buttonName, expectedPathname) => {
    await openActiveTrip()

    await pressControl(buttonName)

    expect(screen).toHavePathname(expectedPathname)
  })

  it.each(['Help', 'Log catch', 'Trip details'])('opens %s once after a double press', async name => {
    await openActiveTrip()
    const button = screen.getByRole('button', { name })

    fireEvent.press(button)
    fireEvent.press(button)
    await flushUpdates()
    await pressControl('Back')

    expect(screen).toHavePathname(TRIP_URL)
  })
})

describe('End trip', () => {
  it('completes the trip and opens it', async () => {
    const app = await openActiveTrip()

    await pressControl('End trip')

    const trip = app.getSession().syncEngine.getRecord('trips', TRIP_ID)
    expect(trip).toMatchObject({ status: 'completed', actualEnd: '2027-01-08T04:00:00.000Z' })
    expect(screen).toHavePathname(`/trip/${TRIP_ID}`)
  })

  it('reports a failed write', async () => {
    const app = await openActiveTrip()
    jest.spyOn(app.getSession().syncEngine, 'saveRecord').mockImplementation(() => {
      throw new Error('No space left on device')
    })

    await pressControl('End trip')

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save on this phone/)
  })

  it('keeps the trip active when the dialog is cancelled', async () => {
    const app = await openActiveTrip({ dependencies: { requestConfirmation: async () => false } })

    await pressControl('End trip')

    expect(app.getSession().syncEngine.getRecord('trips', TRIP_ID).status).toBe('active')
  })
})

describe('a link to the active trip', () => {
  it('shows "not found" for an unknown id', async () => {
    await openActiveTrip({ url: '/active-trip/unknown' })

    expect(screen.getByText('Trip not found')).toBeVisible()
  })

  it('explains that a completed trip is not active', async () => {
    await openActiveTrip({ status: 'completed' })

    expect(screen.getByText('You are not on this trip now')).toBeVisible()
  })

  it('shows the switch instead of the trip while record-keeping is off', async () => {
    await openActiveTrip({ profile: { recordKeeping: false } })

    expect(screen.getByRole('switch')).not.toBeChecked()
    expect(screen.queryByText('Morning trip')).toBeNull()
  })
})
