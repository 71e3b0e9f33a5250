import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'

import { nativeLocationService } from '../nativeLocationService'

jest.mock('expo-location', () => ({
  Accuracy: { High: 'high' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn()
}))

function buildGrant(accuracyByPlatform) {
  return { granted: true, canAskAgain: true, [Platform.OS]: { accuracy: Platform.select(accuracyByPlatform) } }
}

const PRECISE = buildGrant({ android: 'fine', ios: 'full' })
const APPROXIMATE = buildGrant({ android: 'coarse', ios: 'reduced' })
const UNDETERMINED = { granted: false, canAskAgain: true }
const BLOCKED = { granted: false, canAskAgain: false }

function setPhoneState({ permission, answer = permission, isLocationOn = true }) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission)
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer)
  Location.hasServicesEnabledAsync.mockResolvedValue(isLocationOn)
}

beforeEach(() => jest.clearAllMocks())

describe('checkAccess', () => {
  it.each([
    [true, 'a precise permission', { permission: PRECISE }],
    [false, 'an approximate permission', { permission: APPROXIMATE }],
    [false, 'no permission', { permission: UNDETERMINED }],
    [false, 'the location setting off', { permission: PRECISE, isLocationOn: false }]
  ])('returns %s with %s', async (expected, _description, state) => {
    setPhoneState(state)

    expect(await nativeLocationService.checkAccess()).toBe(expected)
  })
})

describe('requestAccess', () => {
  it('stays in the app when the user refuses the prompt', async () => {
    setPhoneState({ permission: UNDETERMINED, answer: BLOCKED })

    await nativeLocationService.requestAccess()

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled()
    expect(Linking.openSettings).not.toHaveBeenCalled()
  })

  it.each([
    ['blocked', BLOCKED],
    ['approximate', APPROXIMATE]
  ])("opens the app's settings when the permission is %s", async (_description, permission) => {
    setPhoneState({ permission })

    await nativeLocationService.requestAccess()

    expect(Linking.openSettings).toHaveBeenCalled()
  })

  it('opens the system settings when the location setting is off', async () => {
    setPhoneState({ permission: PRECISE, isLocationOn: false })

    await nativeLocationService.requestAccess()

    expect(Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings })).toHaveBeenCalled()
  })
})

describe('watchPosition', () => {
  it('starts the GNSS receiver without the dialog that needs a network', async () => {
    await nativeLocationService.watchPosition(jest.fn())

    expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: 'high',
      mayShowUserSettingsDialog: false
    })
  })

  it('reports a speed of -1 as unknown', async () => {
    const listener = jest.fn()
    await nativeLocationService.watchPosition(listener)

    Location.watchPositionAsync.mock.lastCall[1]({
      coords: { latitude: 10, longitude: 76, accuracy: 8, speed: -1 },
      timestamp: 1000
    })

    expect(listener).toHaveBeenCalledWith({ lat: 10, lon: 76, accuracyM: 8, speedMps: null, measuredAt: 1000 })
  })
})
