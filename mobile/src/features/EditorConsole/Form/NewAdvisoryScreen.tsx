import { ADVISORY_TYPES } from '@chakara/domain/advisories/advisory'
import { createEmptyFormValues } from '@chakara/domain/editing/advisoryForm'
import { REGION_IDS } from '@chakara/domain/regions/regions'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useProfile } from '@hooks/useProfile'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { AdvisoryForm } from './AdvisoryForm'

/** The route parameters `type` and `region` carry the list's filter, and set the initial values when they are valid. */
export function NewAdvisoryScreen(): ReactNode {
  const parameters = useLocalSearchParams()
  const { homeRegion } = useProfile()
  const currentTime = useCurrentTime()
  const type = ADVISORY_TYPES.find(candidate => candidate === parameters.type) ?? 'pfz'
  const region = REGION_IDS.find(candidate => candidate === parameters.region) ?? homeRegion

  return <AdvisoryForm advisory={null} defaultValues={createEmptyFormValues(type, region, currentTime)} />
}
