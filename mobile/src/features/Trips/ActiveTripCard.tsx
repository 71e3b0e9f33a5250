import type { Trip } from '@chakara/domain/records/trip'
import { countIstDaysBetween, formatIstTime, toEpochMs } from '@chakara/domain/time/ist'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { SyncStatusLabel } from '@features/RecordKeeping/SyncStatusLabel'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRecord } from '@hooks/useRecords'
import { useTimeFormat } from '@hooks/useTimeFormat'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TripCard } from './TripCard'
import { TripFigures } from './TripFigures'

type ActiveTripCardProps = { trip: Trip; weightKg: number | null; onPress: () => void }

export function ActiveTripCard({ trip, weightKg, onPress }: ActiveTripCardProps): ReactNode {
  const { t } = useTranslation()
  const { formatDateTime } = useTimeFormat()
  const currentTime = useCurrentTime()
  const vessel = useRecord('vessels', trip.vesselId)

  const isReturnToday = countIstDaysBetween(currentTime, trip.plannedEnd) === 0
  const time = isReturnToday ? formatIstTime(trip.plannedEnd) : formatDateTime(trip.plannedEnd)
  const returnText = t(currentTime > toEpochMs(trip.plannedEnd) ? 'trips.wasDueBack' : 'trips.backBy', { time })

  return (
    <Touchable onPress={onPress}>
      <TripCard>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="heading" color="onBrand">
              {trip.name}
            </AppText>
            <AppText variant="small" color="onBrandMuted">
              {[vessel?.name, returnText].filter(Boolean).join(' · ')}
            </AppText>
            <SyncStatusLabel collection="trips" id={trip.id} color="onBrandMuted" />
          </View>
          <Icon icon={ChevronRight} color="onBrand" />
        </View>
        <TripFigures trip={trip} weightKg={weightKg} />
      </TripCard>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 }
})
