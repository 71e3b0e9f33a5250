import type { Advisory } from '@chakara/domain/advisories/advisory'
import { getValidityState, isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { calculateCourseToGeometry } from '@chakara/domain/geo/nearestPoint'
import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { ClockNotice } from '@features/Safety/ClockNotice'
import { ReadAloudButton } from '@features/Speech/ReadAloudButton'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useAgeSubtitle } from '@hooks/useAgeSubtitle'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { useRouter } from 'expo-router'
import Route from 'lucide-react-native/icons/route'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { AdvisoryBanner } from './AdvisoryBanner'
import { AdvisoryChart } from './AdvisoryChart'
import { AdvisoryDescription } from './AdvisoryDescription'
import { AdvisoryMetadata } from './AdvisoryMetadata'
import { buildTripPlanHref } from './advisoryRoutes'
import { useBearingOrigin } from './useBearingOrigin'
import { useSpokenAdvisory } from './useSpokenAdvisory'

/** `result` holds the advisories of `advisory.region`. */
export function AdvisoryDetail({ advisory, result }: { advisory: Advisory; result: AdvisoriesResult }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const currentTime = useCurrentTime()
  const refreshControl = useRefreshControl(result.refresh)
  const subtitle = useAgeSubtitle(result)
  const origin = useBearingOrigin(advisory.region)
  const course = advisory.geometry && calculateCourseToGeometry(origin, advisory.geometry)
  const state = getValidityState(advisory, currentTime)
  const spokenText = useSpokenAdvisory({ advisory, origin, course }, result.updatedAt, currentTime)
  const drawnAdvisories = result.advisories.filter(other => other === advisory || isAdvisoryActive(other, currentTime))

  return (
    <>
      <ScreenHeader title={t(`common.advisoryType.${advisory.type}`)} subtitle={subtitle}>
        <ReadAloudButton text={spokenText} />
      </ScreenHeader>
      <StaleDataBar requestState={result.requestState} updatedAt={result.updatedAt} />
      <ScrollView refreshControl={refreshControl}>
        <ClockNotice />
        {course && (
          <AdvisoryChart
            advisory={advisory}
            state={state}
            drawnAdvisories={drawnAdvisories}
            bearingLine={{ origin, destination: course.position }}
          />
        )}
        {!course && <AdvisoryBanner type={advisory.type} isExpired={state === 'expired'} />}
        <AdvisoryDescription advisory={advisory} origin={origin} course={course} state={state} />
        <AdvisoryMetadata advisory={advisory} origin={origin} state={state} />
      </ScrollView>
      {advisory.type === 'pfz' && state !== 'expired' && (
        <ActionBar>
          <Button
            icon={Route}
            label={t('advisories.detail.planTrip')}
            onPress={() => router.navigate(buildTripPlanHref(advisory))}
          />
        </ActionBar>
      )}
    </>
  )
}
