import { groupByKey } from '@chakara/domain/catches/grouping'
import { sumWeightKg } from '@chakara/domain/catches/totals'
import type { Trip, TripStatus } from '@chakara/domain/records/trip'
import { groupTripsByStatus } from '@chakara/domain/trips/tripList'
import { FloatingButton } from '@components/Buttons/FloatingButton'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { SPACING } from '@constants/layout'
import { RecordList } from '@features/RecordKeeping/RecordList'
import { useRecords, useSyncEngineValue } from '@hooks/useRecords'
import { useRouter } from 'expo-router'
import Route from 'lucide-react-native/icons/route'
import { type ReactElement, type ReactNode, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActiveTripCard } from './ActiveTripCard'
import { TripRow } from './TripRow'

/** A status stands for the heading of its group. */
type TripListItem = TripStatus | Trip

export function TripList(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const trips = useRecords('trips')
  // The first read of the catches parses all of them, so it waits until the trips are on screen.
  const areCatchesNeeded = useDeferredValue(true, false)
  const catches = useSyncEngineValue(syncEngine => (areCatchesNeeded ? syncEngine.listRecords('catches') : null))

  const items = groupTripsByStatus(trips).flatMap<TripListItem>(group => [group.status, ...group.trips])
  const catchesByTripId = catches && groupByKey(catches, ({ tripId }) => tripId)

  function renderItem({ item }: { item: TripListItem }): ReactElement {
    if (typeof item === 'string') return <SectionHeading title={t(`trips.status.${item}`)} />

    const weightKg = catchesByTripId && sumWeightKg(catchesByTripId.get(item.id) ?? [])
    if (item.status !== 'active') {
      return <TripRow trip={item} weightKg={weightKg} onPress={() => router.navigate(`/trip/${item.id}`)} />
    }

    return (
      <View style={styles.card}>
        <ActiveTripCard trip={item} weightKg={weightKg} onPress={() => router.navigate(`/active-trip/${item.id}`)} />
      </View>
    )
  }

  return (
    <>
      <RecordList
        items={items}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => (typeof item === 'string' ? 'heading' : item.status)}
        emptyState={{ icon: Route, title: t('trips.empty.title'), message: t('trips.empty.message') }}
      />
      <FloatingButton label={t('trips.newTrip')} onPress={() => router.navigate('/trip/new')} />
    </>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg }
})
