import type { ValidityState } from '@chakara/domain/advisories/validity'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { Notice } from '@components/States/Notice'
import { ADVISORY_TONES } from '@constants/advisoryTones'
import { SPACING } from '@constants/layout'
import { ZoneBoundaryNotice } from '@features/Boundary/ZoneBoundaryNotice'
import { useProfile } from '@hooks/useProfile'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AdvisoryFigures } from './AdvisoryFigures'
import { ADVISORY_ICONS } from './advisoryIcons'
import { formatCoverage } from './coverageText'
import type { LocatedAdvisory } from './LocatedAdvisory'
import { PositionCard } from './PositionCard'

export function AdvisoryDescription(props: LocatedAdvisory & { state: ValidityState }): ReactNode {
  const { advisory, origin, course, state } = props
  const { type, geometry, body, reason } = advisory
  const { t } = useTranslation()
  const profile = useProfile()
  const isExpired = state === 'expired'
  const color = isExpired ? 'textMuted' : 'text'
  const stateTones = { active: ADVISORY_TONES[type], upcoming: 'primary', expired: 'neutral' } as const
  const coverage = formatCoverage(t, props)
  const originKey = origin === profile.landingCentre ? 'homeOrigin' : 'origin'
  const isZone = type === 'pfz' && geometry !== null
  const text = body || (isZone ? t(`advisories.detail.standardBody.${geometry.type}`) : null)

  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" color={color} style={styles.title}>
          {formatAdvisoryTitle(t, advisory)}
        </AppText>
        <Badge
          label={t(`advisories.detail.state.${state}`)}
          tone={stateTones[state]}
          icon={type === 'warning' ? ADVISORY_ICONS.warning : undefined}
        />
      </View>
      {isExpired && <Notice tone="neutral" icon={Clock} message={t('advisories.detail.expiredNotice')} />}
      {isZone && <ZoneBoundaryNotice geometry={geometry} />}
      <AppText variant="small" color={color} isBold>
        {coverage ?? t(`advisories.detail.${originKey}`, { landingCentre: origin.name })}
      </AppText>
      <AdvisoryFigures advisory={advisory} course={course} isExpired={isExpired} />
      {course && !coverage && (
        <PositionCard
          label={t(geometry?.type === 'Point' ? 'advisories.detail.position' : 'advisories.detail.nearestPoint')}
          position={course.position}
          color={color}
        />
      )}
      {type === 'no_pfz' && reason && (
        <AppText variant="heading" color={color}>
          {t(`common.noZonesReason.${reason}`)}
        </AppText>
      )}
      {text && <AppText color={color}>{text}</AppText>}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flexGrow: 1, maxWidth: '100%' },
  titleRow: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs }
})
