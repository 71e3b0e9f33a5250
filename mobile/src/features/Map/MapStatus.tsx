import type { RegionId } from '@chakara/domain/regions/regions'
import { findWarning } from '@chakara/domain/safety/safetyStatus'
import { AppText } from '@components/Elements/AppText'
import { Notice } from '@components/States/Notice'
import { SPACING } from '@constants/layout'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { buildAdvisoryHref } from '@features/Advisories/advisoryRoutes'
import { joinFacts } from '@features/Advisories/factText'
import { useEmptyExplanation } from '@features/Advisories/useEmptyExplanation'
import { formatValidity } from '@features/Advisories/validityText'
import { ClockNotice } from '@features/Safety/ClockNotice'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useLastUpdatedText } from '@hooks/useLastUpdatedText'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { FloatingCard } from './FloatingCard'

/** What the chart cannot draw: the age of its data, an official warning, and the reason for having no zones. */
export function MapStatus({ result, regionId }: { result: AdvisoriesResult; regionId: RegionId }): ReactNode {
  const { advisories, receivedAt, requestState } = result
  const { t } = useTranslation()
  const router = useRouter()
  const currentTime = useCurrentTime()
  const lastUpdatedText = useLastUpdatedText(result.updatedAt)
  const explanation = useEmptyExplanation('pfz', result, regionId, currentTime)
  const isFetching = requestState === 'fetching'
  const stateTexts = {
    fetching: t('map.updating'),
    succeeded: null,
    offline: t('common.offline'),
    failed: t('common.notUpdated')
  }
  const regionAdvisories = advisories.filter(({ region }) => region === regionId)
  const warning = findWarning(regionAdvisories, currentTime)

  return (
    <>
      <FloatingCard isCompact>
        <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.age}>
          {joinFacts([stateTexts[requestState], lastUpdatedText])}
        </AppText>
      </FloatingCard>
      <ClockNotice isFullWidth={false} />
      {warning && (
        <FloatingCard>
          <Notice
            tone="danger"
            icon={ADVISORY_ICONS.warning}
            message={joinFacts([warning.title, formatValidity(t, warning, currentTime)])}
            action={{ label: t('map.details'), onPress: () => router.navigate(buildAdvisoryHref(warning)) }}
          />
        </FloatingCard>
      )}
      {explanation && !(isFetching && receivedAt === null) && (
        <FloatingCard>
          <Notice
            tone="primary"
            icon={explanation.icon}
            message={explanation.title}
            action={{ label: t('map.details'), onPress: () => router.navigate('/advisories') }}
          />
        </FloatingCard>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  age: { paddingHorizontal: SPACING.sm, paddingVertical: 3 }
})
