import { act, render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import { loadAsync } from 'expo-font'
import { getLinkingURL } from 'expo-linking'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { Linking } from 'react-native'

import { flushUpdates } from '@testSupport/userActions'

import '../../index'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }))
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }))
jest.mock('expo-linking', () => ({
  createURL: path => `chakara://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} })
}))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@infrastructure/native/backgroundTask', () => ({ registerBackgroundTask() {} }))
jest.mock('@infrastructure/native/createNativeDependencies', () => ({
  createNativeDependencies: () => require('@testSupport/fakeDevice').createFakeDevice({ isOnline: false }).dependencies
}))
// Only Metro has require.context.
jest.mock('../routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext(`${__dirname}/../app`)
}))

async function launchApp(url = null) {
  const [PhoneApp] = registerRootComponent.mock.lastCall
  jest.useFakeTimers()
  hide.mockClear()
  // The router asks expo-linking on iOS, and React Native on Android.
  getLinkingURL.mockReturnValue(url)
  Linking.getInitialURL.mockResolvedValue(url)
  render(<PhoneApp />)
  await flushUpdates()
}

describe('the entry point', () => {
  it('shows sign-in on a fresh install', async () => {
    await launchApp()

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible()
  })

  it('opens the link that launched the app', async () => {
    await launchApp('chakara://sign-in-code?email=anto@example.com')

    expect(screen.getByText('Enter your code')).toBeVisible()
  })
})

describe('the splash screen', () => {
  it('stays until the fonts are loaded', async () => {
    let finishLoading
    loadAsync.mockReturnValueOnce(new Promise(resolve => (finishLoading = resolve)))
    await launchApp()
    expect(preventAutoHideAsync).toHaveBeenCalled()
    expect(hide).not.toHaveBeenCalled()

    await act(async () => finishLoading())
    expect(hide).toHaveBeenCalled()
  })

  it('is hidden when the fonts fail to load', async () => {
    loadAsync.mockRejectedValueOnce(new Error('Font failure'))
    await launchApp()

    expect(hide).toHaveBeenCalled()
  })
})
