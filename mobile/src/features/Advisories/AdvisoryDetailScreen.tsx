import { regionIdSchema } from '@chakara/domain/regions/regions'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { Screen } from '@components/Layout/Screen'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { AdvisoryDetail } from './AdvisoryDetail'
import { MissingAdvisory } from './MissingAdvisory'
import { useAdvisoryLookup } from './useAdvisoryLookup'

export function AdvisoryDetailScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ id: string; region?: string }>()
  const viewedRegion = useViewedRegion()
  const regionId = regionIdSchema.safeParse(parameters.region).data ?? viewedRegion.regionId
  const { advisory, missingState, result } = useAdvisoryLookup(parameters.id, regionId)

  return (
    <Screen>
      {advisory ? (
        <AdvisoryDetail advisory={advisory} result={result} />
      ) : (
        <MissingAdvisory state={missingState} regionId={regionId} onRetry={result.refresh} />
      )}
      <DisclaimerFooter />
    </Screen>
  )
}
