import type { Trip } from '@chakara/domain/records/trip'
import { formatIstTime } from '@chakara/domain/time/ist'
import { getDepartureTime } from '@chakara/domain/trips/tripList'
import { AppText } from '@components/Elements/AppText'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { SyncStatusLabel } from '@features/RecordKeeping/SyncStatusLabel'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RouteHazardBadges } from './RouteHazardBadges'

type TripRowProps = { trip: Trip; weightKg: number | null; onPress: () => void }

export function TripRow({ trip, weightKg, onPress }: TripRowProps): ReactNode {
  const { formatDistance, formatWeight } = useMeasurementFormat()
  const { formatRelativeDate } = useTimeFormat()
  const currentTime = useCurrentTime()
  const isPlanned = trip.status === 'planned'
  const date = formatRelativeDate(getDepartureTime(trip), currentTime)
  const departure = isPlanned ? `${date}, ${formatIstTime(trip.plannedStart)}` : date

  return (
    <ListRow
      onPress={onPress}
      trailing={weightKg !== null && weightKg > 0 && <AppText isBold>{formatWeight(weightKg).text}</AppText>}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText isBold color={trip.status === 'cancelled' ? 'textMuted' : 'text'}>
            {trip.name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {`${departure} · ${formatDistance(trip.distanceKm).text}`}
          </AppText>
          <SyncStatusLabel collection="trips" id={trip.id} />
        </View>
        {isPlanned && <RouteHazardBadges plan={trip} />}
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  texts: { flexGrow: 1, maxWidth: '100%' }
})
