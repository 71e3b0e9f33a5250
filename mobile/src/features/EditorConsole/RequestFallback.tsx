import { EmptyState } from '@components/States/EmptyState'
import { RetryButton } from '@components/States/RetryButton'
import { SkeletonList } from '@components/States/Skeleton'
import { classifyFailure } from '@infrastructure/api/apiErrors'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { NotAllowedState } from './NotAllowedState'

/** Replaces content that needs a list from the server. It shows the loading state while `error` is `null`. */
export function RequestFallback({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation()
  if (!error) return <SkeletonList rowCount={8} />

  const failureKind = classifyFailure(error)
  if (failureKind === 'forbidden') return <NotAllowedState />

  const content =
    failureKind === 'unreachable'
      ? { icon: CloudOff, title: t('editorConsole.offline.title'), message: t('editorConsole.offline.message') }
      : { icon: CloudAlert, title: t('editorConsole.loadFailed'), message: t(`common.failure.${failureKind}`) }

  return (
    <EmptyState {...content}>
      <RetryButton onRetry={onRetry} />
    </EmptyState>
  )
}
