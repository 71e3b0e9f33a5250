import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { EmptyState } from '@components/States/EmptyState'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation()

  return (
    <Screen>
      <EmptyState icon={Wrench} title={t('errors.crashTitle')} message={t('errors.crashText')}>
        <Button label={t('errors.backToApp')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  )
}
