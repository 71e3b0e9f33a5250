import { calculateMoonPhase } from '@chakara/domain/astronomy/moon'
import type { SunTimes } from '@chakara/domain/astronomy/sun'
import { formatIstTime } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Sunset from 'lucide-react-native/icons/sunset'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MoonIcon } from './MoonIcon'

export function SunAndMoon({ date, sunTimes }: { date: string; sunTimes: SunTimes | null }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const phase = calculateMoonPhase(date)
  const { nextPhase, remainingDayCount } = phase

  function renderSunTime(name: 'sunrise' | 'sunset', time: number): ReactNode {
    return (
      <View accessible aria-label={t(`tides.${name}`, { time: formatIstTime(time) })} style={styles.item}>
        <Icon icon={name === 'sunrise' ? Sunrise : Sunset} color="textMuted" size={20} />
        <AppText variant="small">{formatIstTime(time)}</AppText>
      </View>
    )
  }

  return (
    <View style={styles.row}>
      {sunTimes && renderSunTime('sunrise', sunTimes.sunriseTime)}
      {sunTimes && renderSunTime('sunset', sunTimes.sunsetTime)}
      <View style={styles.item}>
        <MoonIcon phase={phase} />
        <AppText variant="small" style={styles.moonText}>
          {remainingDayCount === 0
            ? t(`tides.moon.${nextPhase}.onDay`)
            : t(`tides.moon.${nextPhase}.inDays`, { count: remainingDayCount })}
        </AppText>
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  item: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, maxWidth: '100%' },
  moonText: { flexShrink: 1 },
  row: {
    borderColor: colors.border,
    borderTopWidth: 1,
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    rowGap: SPACING.sm
  }
}))
