import type { Collection } from '@chakara/domain/records/collections'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import type { ColorToken } from '@constants/colors'
import { SPACING } from '@constants/layout'
import { useSyncEngineValue } from '@hooks/useRecords'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type SyncStatusLabelProps = { collection: Collection; id: string; color?: ColorToken }

/** Marks a record that is on the phone only or was rejected. Renders nothing for a synced record. */
export function SyncStatusLabel({ collection, id, color }: SyncStatusLabelProps): ReactNode {
  const { t } = useTranslation()
  const status = useSyncEngineValue(syncEngine => syncEngine.getSyncStatus(collection, id))
  if (status === 'synced') return null

  const isRejected = status === 'rejected'
  const labelColor = color ?? (isRejected ? 'danger' : 'textMuted')

  return (
    <View style={styles.row}>
      <Icon icon={isRejected ? CircleAlert : CloudOff} color={labelColor} size={16} />
      <AppText variant="small" color={labelColor} style={styles.text}>
        {t(isRejected ? 'recordKeeping.rejected' : 'recordKeeping.savedOnPhone')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  text: { flexShrink: 1 }
})
