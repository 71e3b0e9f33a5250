import { groupByValidity } from '@chakara/domain/advisories/validityGroups'
import { type RegionId, regionIdSchema } from '@chakara/domain/regions/regions'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { Screen } from '@components/Layout/Screen'
import { SkeletonList } from '@components/States/Skeleton'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { ClockNotice } from '@features/Safety/ClockNotice'
import { useAdvisories } from '@hooks/useAdvisories'
import { useAgeSubtitle } from '@hooks/useAgeSubtitle'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react'

import { AdvisoriesHeader } from './AdvisoriesHeader'
import { categoryParameterSchema } from './advisoryCategories'
import { AdvisoryList } from './AdvisoryList'
import { CategoryChips } from './CategoryChips'
import { useEmptyExplanation } from './useEmptyExplanation'

export function AdvisoriesScreen(): ReactNode {
  const router = useRouter()
  const parameters = useLocalSearchParams()
  const category = categoryParameterSchema.parse(parameters.type)
  const linkedRegionId = regionIdSchema.safeParse(parameters.region).data
  const { regionId, landingCentre, nearbyRegionIds, selectRegion } = useViewedRegion()
  const currentTime = useCurrentTime()
  const result = useAdvisories(nearbyRegionIds)
  const ageText = useAgeSubtitle(result)
  const explanation = useEmptyExplanation(category, result, regionId, currentTime)
  const categoryAdvisories = result.advisories.filter(({ type }) => type === category)

  const selectLinkedRegion = useEffectEvent(selectRegion)
  useLayoutEffect(() => {
    if (linkedRegionId) selectLinkedRegion(linkedRegionId)
  }, [linkedRegionId])

  function changeRegion(selectedId: RegionId): void {
    router.setParams({ region: undefined })
    selectRegion(selectedId)
  }

  return (
    <Screen>
      <AdvisoriesHeader regionId={regionId} ageText={ageText} onChange={changeRegion} />
      <StaleDataBar requestState={result.requestState} updatedAt={result.updatedAt} />
      <ClockNotice />
      <CategoryChips
        regionAdvisories={result.advisories.filter(({ region }) => region === regionId)}
        currentTime={currentTime}
        selectedCategory={category}
        onSelect={type => router.setParams({ type })}
      />
      {result.receivedAt === null && result.requestState === 'fetching' ? (
        <SkeletonList rowCount={6} />
      ) : (
        <AdvisoryList
          key={`${regionId}:${category}`}
          groups={groupByValidity(categoryAdvisories, landingCentre, currentTime)}
          explanation={explanation}
          isIncomplete={result.oldestReceivedAt === null && result.requestState !== 'fetching'}
          onRefresh={result.refresh}
        />
      )}
      <DisclaimerFooter />
    </Screen>
  )
}
