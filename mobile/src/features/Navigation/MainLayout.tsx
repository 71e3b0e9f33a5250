import { BoundaryWarningHost } from '@features/Boundary/BoundaryWarningHost'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { SessionProvider } from './SessionProvider'
import { SessionTasks } from './SessionTasks'

export function MainLayout(): ReactNode {
  return (
    <SessionProvider>
      <SessionTasks />
      <BoundaryWarningHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </BoundaryWarningHost>
    </SessionProvider>
  )
}
