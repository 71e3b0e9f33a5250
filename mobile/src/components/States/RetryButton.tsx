import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactNode, useTransition } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../Buttons/Button'

export function RetryButton({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation()
  const [isRetrying, startTransition] = useTransition()

  function startRetry(): void {
    startTransition(async () => {
      await onRetry()
    })
  }

  return (
    <Button
      variant="secondary"
      icon={RefreshCw}
      label={t('common.tryAgain')}
      isBusy={isRetrying}
      onPress={startRetry}
    />
  )
}
