import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { EmptyState } from '@components/States/EmptyState'
import { useGoBack } from '@hooks/useGoBack'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation()
  const goBack = useGoBack()

  return (
    <Screen>
      <EmptyState icon={Compass} title={t('errors.notFoundTitle')} message={t('errors.notFoundText')}>
        <Button label={t('errors.backToApp')} onPress={goBack} />
      </EmptyState>
    </Screen>
  )
}
