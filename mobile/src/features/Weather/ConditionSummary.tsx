import type { WeatherConditions } from '@chakara/domain/weather/forecast'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { joinFacts } from '@features/Advisories/factText'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ConditionBadges } from './ConditionBadges'
import { useWeatherFormat } from './useWeatherFormat'
import { WindValue } from './WindValue'

type ConditionSummaryProps = { conditions: WeatherConditions; leading?: ReactNode; children?: ReactNode }

/** A line of `leading`, the wind and its badges, then `children`, then the other values. Every line wraps. */
export function ConditionSummary({ conditions, leading, children }: ConditionSummaryProps): ReactNode {
  const values = useWeatherFormat().listSecondaryValues(conditions)

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        {leading}
        <WindValue conditions={conditions} hasUnit style={styles.wind} />
        <ConditionBadges conditions={conditions} />
      </View>
      {children}
      <AppText variant="caption" color="textMuted">
        {joinFacts(values)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  summary: { flex: 1, gap: SPACING.xs },
  wind: { flexGrow: 1, flexWrap: 'wrap', maxWidth: '100%' }
})
