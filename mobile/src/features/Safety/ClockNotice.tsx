import { Notice } from '@components/States/Notice'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsClockWrong } from './useIsClockWrong'

/** Renders only while the phone's clock is wrong. */
export function ClockNotice({ isFullWidth = true }: { isFullWidth?: boolean }): ReactNode {
  const { t } = useTranslation()
  if (!useIsClockWrong()) return null

  return <Notice tone="caution" icon={ClockAlert} message={t('safety.clockWrong.detail')} isFullWidth={isFullWidth} />
}
