import type { Position } from '@chakara/domain/geo/position'
import type { RegionId } from '@chakara/domain/regions/regions'
import type { SafetyStatus } from '@chakara/domain/safety/safetyStatus'
import { isDataOld } from '@chakara/domain/time/dataAge'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { type Tone, TONES } from '@constants/colors'
import { SPACING } from '@constants/layout'
import { buildAdvisoryHref } from '@features/Advisories/advisoryRoutes'
import { useAppearance } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { type Href, useRouter } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import Eye from 'lucide-react-native/icons/eye'
import Flag from 'lucide-react-native/icons/flag'
import OctagonAlert from 'lucide-react-native/icons/octagon-alert'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { describeSafetyStatus, type UnitFormat } from './safetyText'
import { useSafetyStatus } from './useSafetyStatus'

// At a larger scale the banner would end below the first screen.
const MAX_FONT_SCALE = 1.5

const APPEARANCES: Record<SafetyStatus['kind'], { tone: Tone; icon: LucideIcon }> = {
  warning: { tone: 'danger', icon: OctagonAlert },
  highWaves: { tone: 'danger', icon: OctagonAlert },
  strongWind: { tone: 'caution', icon: Flag },
  roughSea: { tone: 'caution', icon: WavesHorizontal },
  thunderstorm: { tone: 'caution', icon: CloudLightning },
  highBloom: { tone: 'bloom', icon: TriangleAlert },
  noData: { tone: 'neutral', icon: CircleQuestionMark },
  clockWrong: { tone: 'caution', icon: ClockAlert },
  tooOld: { tone: 'caution', icon: ClockAlert },
  wavesMissing: { tone: 'neutral', icon: CircleQuestionMark },
  noWarnings: { tone: 'neutral', icon: Eye }
}

type SafetyBannerProps = {
  position: Position
  regionIds: readonly RegionId[]
  /** The Weather screen for `position`. */
  weatherHref?: Href
}

export function SafetyBanner({ position, regionIds, weatherHref = '/weather' }: SafetyBannerProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const router = useRouter()
  const { formatSpeed, formatMetres } = useMeasurementFormat()
  const { formatAge } = useTimeFormat()
  const currentTime = useCurrentTime()
  const { status, forecastUpdatedAt, isFetching } = useSafetyStatus(position, regionIds, currentTime)

  const unitFormat: UnitFormat = {
    formatSpeed: speedMps => formatSpeed(speedMps).text,
    formatMetres: lengthM => formatMetres(lengthM, 1).text
  }
  const { title, detail } = describeSafetyStatus(t, unitFormat, status, currentTime)
  const isChecking = status.kind === 'noData' && isFetching
  const isFromOldForecast =
    'startTime' in status && forecastUpdatedAt !== null && isDataOld(forecastUpdatedAt, currentTime)
  const { tone, icon } = APPEARANCES[status.kind]
  const { foreground, background } = TONES[tone]

  return (
    <Touchable
      aria-live="polite"
      onPress={() => router.navigate('advisory' in status ? buildAdvisoryHref(status.advisory) : weatherHref)}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={26} />
      <View style={styles.texts}>
        <AppText isBold maxFontSizeMultiplier={MAX_FONT_SCALE} color={tone === 'neutral' ? 'text' : foreground}>
          {isChecking ? t('safety.checking') : title}
        </AppText>
        {!isChecking && (
          <AppText variant="small" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </AppText>
        )}
        {isFromOldForecast && (
          <AppText variant="small" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('safety.forecastAge', { age: formatAge(forecastUpdatedAt, currentTime) })}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color={foreground} size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10
  },
  texts: { flex: 1 }
})
