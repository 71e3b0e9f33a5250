import type { Trip } from '@chakara/domain/records/trip'
import { calculateTripDurationMs } from '@chakara/domain/trips/tripList'
import { IconButton } from '@components/Buttons/IconButton'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { SPACING } from '@constants/layout'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useIsOnline } from '@hooks/useIsOnline'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useRouter } from 'expo-router'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

export function ActiveTripHeader({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation()
  const { formatDuration } = useTimeFormat()
  const router = useRouter()
  const currentTime = useCurrentTime()
  const isOnline = useIsOnline()
  const duration = formatDuration(calculateTripDurationMs(trip, currentTime))
  const facts = [t('activeTrip.atSeaFor', { duration }), !isOnline && t('common.offline')]

  return (
    <ScreenHeader title={trip.name} subtitle={facts.filter(Boolean).join(' · ')}>
      <IconButton
        icon={ClipboardList}
        label={t('trips.details')}
        onPress={() => router.navigate(`/trip/${trip.id}`)}
        style={styles.detailsButton}
      />
    </ScreenHeader>
  )
}

const styles = StyleSheet.create({
  detailsButton: { marginRight: -SPACING.sm }
})
