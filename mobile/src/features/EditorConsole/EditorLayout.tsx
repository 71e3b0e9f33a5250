import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { useProfile } from '@hooks/useProfile'
import { playSaveHaptic } from '@infrastructure/haptics'
import { Stack } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { NotAllowedState } from './NotAllowedState'
import { ActionResultContext } from './useActionResult'

export function EditorLayout(): ReactNode {
  const { t } = useTranslation()
  const { role } = useProfile()
  const [resultMessage, setResultMessage] = useState<string | null>(null)

  function reportResult(message: string): void {
    playSaveHaptic()
    setResultMessage(message)
  }

  if (role !== 'editor') {
    return (
      <Screen>
        <ScreenHeader title={t('editorConsole.title')} />
        <NotAllowedState />
      </Screen>
    )
  }

  return (
    <ActionResultContext value={{ resultMessage, reportResult, clearResult: () => setResultMessage(null) }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ActionResultContext>
  )
}
