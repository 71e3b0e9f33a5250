import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { LocationPrompt } from '@components/States/LocationPrompt'
import { RetryButton } from '@components/States/RetryButton'
import { SkeletonBlock, SkeletonList } from '@components/States/Skeleton'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { joinFacts } from '@features/Advisories/factText'
import { ClockNotice } from '@features/Safety/ClockNotice'
import { useAgeSubtitle } from '@hooks/useAgeSubtitle'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { StationPicker } from './StationPicker'
import { TideNote } from './TideNote'
import { TideTable } from './TideTable'
import { UNAVAILABLE_ICONS } from './unavailableIcons'
import { useTideNotes } from './useTideNotes'
import { useTides } from './useTides'

export function TidesScreen(): ReactNode {
  const { t } = useTranslation()
  const currentTime = useCurrentTime()
  const { regionId } = useViewedRegion()
  const [selectedStationId, setSelectedStationId] = useState<string>()
  const tides = useTides(currentTime, selectedStationId)
  const { status, station, events, updatedAt, requestState } = tides
  const { notes, refreshNotes } = useTideNotes(station?.region ?? regionId, currentTime)
  const refresh = (): Promise<unknown> => Promise.all([tides.refresh(), refreshNotes()])
  const refreshControl = useRefreshControl(refresh)
  const subtitle = joinFacts([station?.source, useAgeSubtitle(tides)])
  const isChoiceNeeded = !station && tides.selectableStations.length > 0

  return (
    <Screen>
      <ScreenHeader title={t('tides.title')} subtitle={subtitle || undefined} />
      {updatedAt !== null && <StaleDataBar requestState={requestState} updatedAt={updatedAt} />}
      <ScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
        <ClockNotice />
        <LocationPrompt message={t('tides.locationDenied', { region: t(`regions.${regionId}`) })} isFullWidth />
        {notes.map(note => (
          <TideNote key={note.id} note={note} />
        ))}
        <StationPicker tides={tides} onSelect={setSelectedStationId} />
        {status === 'ready' && station && <TideTable station={station} events={events} currentTime={currentTime} />}
        {status === 'loading' && (
          <SkeletonList rowCount={4}>
            <SkeletonBlock height={54} />
            <SkeletonBlock height={44} width="55%" />
            <SkeletonBlock height={176} />
          </SkeletonList>
        )}
        {status !== 'ready' && status !== 'loading' && (
          <EmptyState
            icon={UNAVAILABLE_ICONS[status]}
            title={t(`tides.unavailable.${status}.title`)}
            message={t(`tides.unavailable.${status}.message`)}
          >
            {!isChoiceNeeded && <RetryButton onRetry={refresh} />}
          </EmptyState>
        )}
      </ScrollView>
      <DisclaimerFooter />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 }
})
