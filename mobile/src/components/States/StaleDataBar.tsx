import type { Timestamp } from '@chakara/domain/time/ist'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useLastUpdatedText } from '@hooks/useLastUpdatedText'
import type { RequestState } from '@hooks/useRequestState'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'

type StaleDataBarProps = { requestState: RequestState; updatedAt: Timestamp | null }

/** Shows the age of stored data while it cannot be refreshed, and otherwise renders nothing. */
export function StaleDataBar({ requestState, updatedAt }: StaleDataBarProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const lastUpdatedText = useLastUpdatedText(updatedAt)
  const isOffline = requestState === 'offline'
  if (!isOffline && requestState !== 'failed') return null

  return (
    <View accessible style={styles.bar}>
      <Icon icon={isOffline ? CloudOff : CloudAlert} size={18} />
      <AppText variant="small" isBold maxFontSizeMultiplier={1.4}>
        {t(isOffline ? 'common.offline' : 'common.notUpdated')}
      </AppText>
      <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.4}>
        {lastUpdatedText}
      </AppText>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.inputFill,
    borderBottomWidth: 1,
    borderColor: colors.border,
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm
  }
}))
