import type { TideEvent } from '@chakara/domain/tides/tide'
import { calculateTideState } from '@chakara/domain/tides/tideCurve'
import { listNextTides } from '@chakara/domain/tides/tideDays'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { joinFacts } from '@features/Advisories/factText'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MiniTideCurve } from './MiniTideCurve'
import { NextTide } from './NextTide'

type TideSummaryProps = { stationName: string; distanceText: string; events: TideEvent[]; currentTime: number }

export function TideSummary({ stationName, distanceText, events, currentTime }: TideSummaryProps): ReactNode {
  const { t } = useTranslation()
  const state = calculateTideState(events, currentTime)
  const nextEvents = listNextTides(events, currentTime)
  const sources = new Set(nextEvents.map(event => event.source))

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="small" color="textMuted" style={styles.title}>
          {`${t('tides.card.title', { station: stationName })} · `}
          <AppText variant="small" isBold>
            {t(state ? `tides.trend.${state.trend}` : 'tides.card.gap')}
          </AppText>
        </AppText>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </View>
      <View style={styles.figures}>
        {nextEvents.map(event => (
          <NextTide key={event.time} event={event} currentTime={currentTime} />
        ))}
        {state && <MiniTideCurve events={events} currentTime={currentTime} currentHeightM={state.heightM} />}
      </View>
      <AppText variant="caption" color="textMuted">
        {joinFacts([distanceText, ...sources])}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap' },
  summary: { gap: SPACING.xs },
  title: { flex: 1 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm }
})
