import type { Advisory } from '@chakara/domain/advisories/advisory'
import { getValidityState } from '@chakara/domain/advisories/validity'
import type { Course } from '@chakara/domain/geo/nearestPoint'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { Figure } from '@components/Elements/Figure'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { buildAdvisoryHref } from './advisoryRoutes'
import { formatAdvisorySummary } from './advisorySummary'
import { AdvisoryTile } from './AdvisoryTile'
import { joinFacts } from './factText'
import { formatValidity } from './validityText'

/** Opens Advisory detail. The list that contains the row names the origin of `course`. */
export function AdvisoryRow({ advisory, course }: { advisory: Advisory; course?: Course | null }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const format = useMeasurementFormat()
  const currentTime = useCurrentTime()
  const state = getValidityState(advisory, currentTime)
  const isExpired = state === 'expired'
  const appearance = isExpired ? 'muted' : 'normal'

  // From inside a polygon the distance is 0 and the bearing is undefined.
  const bearingDeg = course && course.distanceKm > 0 ? course.bearingDeg : null
  const direction = bearingDeg === null ? null : format.formatDirection(bearingDeg)
  const distance = course && format.formatDistance(course.distanceKm)
  const isCourseHeadline = advisory.type === 'pfz' && distance && direction

  const title = formatAdvisoryTitle(t, advisory)
  const summary = formatAdvisorySummary(t, format, advisory)
  const validity = formatValidity(t, advisory, currentTime)
  const regionName = advisory.geometry === null && t(`regions.${advisory.region}`)
  const details = isCourseHeadline
    ? [title, summary]
    : [summary ?? t(`common.advisoryType.${advisory.type}`), distance?.text, direction?.text]

  return (
    <ListRow
      onPress={() => router.navigate(buildAdvisoryHref(advisory))}
      hasChevron={state === 'active'}
      leading={<AdvisoryTile advisory={advisory} bearingDeg={bearingDeg} isExpired={isExpired} />}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          {isCourseHeadline ? (
            <View style={styles.figures}>
              <Figure size="heading" measurement={distance} appearance={appearance} />
              <Figure size="heading" measurement={direction} appearance={appearance} />
            </View>
          ) : (
            <AppText isBold maxFontSizeMultiplier={1.7} color={isExpired ? 'textMuted' : 'text'}>
              {title}
            </AppText>
          )}
          <AppText variant="small" color="textMuted">
            {joinFacts([...details, regionName, state === 'active' && validity])}
          </AppText>
        </View>
        {state !== 'active' && <Badge label={validity} tone={isExpired ? 'neutral' : 'primary'} />}
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  figures: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  texts: { flexGrow: 1, maxWidth: '100%' }
})
