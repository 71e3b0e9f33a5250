import { DiagnosticsReporter } from '@features/Diagnostics/DiagnosticsReporter'
import { useAppServices } from '@hooks/useAppServices'
import { Stack } from 'expo-router'
import { type ReactNode, useSyncExternalStore } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'

import { AppearanceProvider } from './AppearanceProvider'

export function RootLayout(): ReactNode {
  const session = useStore(useAppServices().sessionStore, state => state.session)
  const hasProfile = useSyncExternalStore(
    listener => session?.profileStore.subscribe(listener) ?? (() => {}),
    () => Boolean(session?.profileStore.getState().profile)
  )

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <DiagnosticsReporter />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasProfile}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={session !== null && !hasProfile}>
              <Stack.Screen name="profile-setup" />
            </Stack.Protected>
            <Stack.Protected guard={session === null}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-in-code" />
            </Stack.Protected>
          </Stack>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
