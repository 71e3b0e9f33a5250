import { REGION_IDS } from '@chakara/domain/regions/regions'
import { buildZoneTemplate } from '@chakara/domain/trips/tripTemplates'
import { SkeletonBlock, SkeletonList } from '@components/States/Skeleton'
import { TripNotFoundState } from '@features/RecordKeeping/TripNotFoundState'
import { useRetainedRecord } from '@features/RecordKeeping/useRetainedRecord'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useProfile } from '@hooks/useProfile'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DraftTripEditor } from './DraftTripEditor'

/** A new round trip to a zone. Both props are unchecked route parameters. */
export function ZoneTripEditor({ advisoryId, region }: { advisoryId: string; region: string | undefined }): ReactNode {
  const { t } = useTranslation()
  const { landingCentre } = useProfile()
  const currentTime = useCurrentTime()
  const { advisories, requestState } = useAdvisories(REGION_IDS.filter(regionId => regionId === region))
  const advisory = useRetainedRecord(advisoryId, advisories.find(({ id }) => id === advisoryId) ?? null)

  if (advisory?.geometry) {
    const zone = { ...advisory, geometry: advisory.geometry, title: formatAdvisoryTitle(t, advisory) }

    return <DraftTripEditor template={buildZoneTemplate(zone, landingCentre, currentTime)} />
  }
  if (requestState !== 'fetching') return <TripNotFoundState subject="zone" />

  return (
    <SkeletonList rowCount={3}>
      <SkeletonBlock height={48} />
      <SkeletonBlock height={220} />
    </SkeletonList>
  )
}
