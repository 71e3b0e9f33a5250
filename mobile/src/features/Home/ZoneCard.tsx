import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { getZoneAvailability } from '@chakara/domain/advisories/zoneAvailability'
import { AppText } from '@components/Elements/AppText'
import { IconTile } from '@components/Elements/IconTile'
import { ListRow } from '@components/Layout/ListRow'
import { SkeletonBlock } from '@components/States/Skeleton'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { joinFacts } from '@features/Advisories/factText'
import { useEmptyExplanation } from '@features/Advisories/useEmptyExplanation'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { useRouter } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function ZoneCard({ result, currentTime }: { result: AdvisoriesResult; currentTime: number }): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { formatDistance, formatDirection } = useMeasurementFormat()
  const { regionId, landingCentre } = useViewedRegion()
  const { zoneCount, reason } = getZoneAvailability(result, regionId, currentTime)
  const explanation = useEmptyExplanation('pfz', result, regionId, currentTime)
  const [nearestZone] = reason === 'fishing_ban' ? [] : listActiveZones(result.advisories, landingCentre, currentTime)

  if (reason === 'not_downloaded' && result.requestState === 'fetching') {
    return (
      <ListRow variant="card" leading={<SkeletonBlock height={44} width={44} />}>
        <SkeletonBlock height={22} width="70%" />
      </ListRow>
    )
  }

  return (
    <ListRow
      variant="card"
      onPress={() => router.navigate('/advisories?type=pfz')}
      leading={<IconTile icon={explanation?.icon ?? ADVISORY_ICONS.pfz} tone={explanation ? 'neutral' : 'pfz'} />}
    >
      {explanation ? (
        <>
          <AppText isBold>{explanation.title}</AppText>
          <AppText variant="small" color="textMuted">
            {explanation.message}
          </AppText>
        </>
      ) : (
        <AppText variant="heading">{t('home.zones.count', { count: zoneCount })}</AppText>
      )}
      {nearestZone && (
        <>
          <AppText variant="small" isBold>
            {t('home.zones.nearest', {
              distance: formatDistance(nearestZone.course.distanceKm).text,
              direction: formatDirection(nearestZone.course.bearingDeg).text
            })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinFacts([
              t('advisories.detail.origin', { landingCentre: landingCentre.name }),
              nearestZone.advisory.sourceAgency
            ])}
          </AppText>
        </>
      )}
    </ListRow>
  )
}
