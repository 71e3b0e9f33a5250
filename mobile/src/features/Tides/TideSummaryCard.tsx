import { AppText } from '@components/Elements/AppText'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { SkeletonBlock } from '@components/States/Skeleton'
import { SPACING } from '@constants/layout'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TideSummary } from './TideSummary'
import { UNAVAILABLE_ICONS } from './unavailableIcons'
import { useTides } from './useTides'

/** Home's tide card, which opens Tides in every state. */
export function TideSummaryCard(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const currentTime = useCurrentTime()
  const { status, station, events, formatStationDistance } = useTides(currentTime)
  const openTides = (): void => router.navigate('/tides')

  if (status === 'loading') {
    return (
      <ListRow variant="card" onPress={openTides} hasChevron={false} aria-label={t('tides.title')} aria-busy>
        <View style={styles.skeleton}>
          <SkeletonBlock height={16} width="50%" />
          <SkeletonBlock height={46} />
          <SkeletonBlock height={14} width="65%" />
        </View>
      </ListRow>
    )
  }

  if (status !== 'ready') {
    return (
      <ListRow
        variant="card"
        onPress={openTides}
        leading={<IconTile icon={UNAVAILABLE_ICONS[status]} tone="neutral" />}
      >
        <AppText isBold>{t(`tides.unavailable.${status}.title`)}</AppText>
        <AppText variant="small" color="textMuted">
          {t(`tides.unavailable.${status}.message`)}
        </AppText>
      </ListRow>
    )
  }

  return (
    <ListRow variant="card" onPress={openTides} hasChevron={false}>
      {station && (
        <TideSummary
          stationName={station.name}
          distanceText={formatStationDistance(station)}
          events={events}
          currentTime={currentTime}
        />
      )}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm }
})
