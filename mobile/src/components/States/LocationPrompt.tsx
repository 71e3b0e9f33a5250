import { useLocationAccess } from '@hooks/useLocationAccess'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice, type NoticeProps } from './Notice'

/** Renders only while location is denied. `message` says what the screen shows instead. */
export function LocationPrompt({ message, isFullWidth }: Pick<NoticeProps, 'message' | 'isFullWidth'>): ReactNode {
  const { t } = useTranslation()
  const { access, requestAccess } = useLocationAccess()
  if (access !== 'denied') return null

  const action = { label: t('common.turnOnLocation'), onPress: requestAccess }

  return <Notice tone="primary" icon={MapPinOff} message={message} action={action} isFullWidth={isFullWidth} />
}
