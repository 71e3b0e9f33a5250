import { Button } from '@components/Buttons/Button'
import { EmptyState } from '@components/States/EmptyState'
import { useGoBack } from '@hooks/useGoBack'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function NotAllowedState(): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()

  return (
    <EmptyState icon={Lock} title={t('common.failure.forbidden')} message={t('editorConsole.notAllowedMessage')}>
      <Button variant="secondary" label={t('common.close')} onPress={goBack} />
    </EmptyState>
  )
}
