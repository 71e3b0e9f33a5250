import { classifyFailure } from '@infrastructure/api/apiErrors'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from './Notice'

/** Explains a failed request. Renders nothing while `error` is `null`. */
export function FailureNotice({ error, isFullWidth }: { error: unknown; isFullWidth?: boolean }): ReactNode {
  const { t } = useTranslation()
  if (!error) return null

  const message = t(`common.failure.${classifyFailure(error)}`)

  return <Notice tone="danger" icon={CircleAlert} message={message} isFullWidth={isFullWidth} />
}
