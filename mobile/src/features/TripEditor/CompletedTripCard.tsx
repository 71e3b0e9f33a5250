import type { Trip } from '@chakara/domain/records/trip'
import { calculateProfitInr, formatRupees } from '@chakara/domain/trips/profit'
import { amountTextSchema } from '@chakara/domain/trips/tripForm'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { TripCard } from '@features/Trips/TripCard'
import { TripFigures } from '@features/Trips/TripFigures'
import { createStyleHook } from '@hooks/useAppearance'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TripControl } from './useTripForm'

type CompletedTripCardProps = { trip: Trip; weightKg: number; control: TripControl }

/** The duration and the profit follow the form while it is edited. */
export function CompletedTripCard({ trip, weightKg, control }: CompletedTripCardProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const [actualStart, actualEnd, expensesText, revenueText] = useWatch({
    control,
    name: ['actualStart', 'actualEnd', 'expensesInr', 'revenueInr']
  })
  const profitInr = calculateProfitInr({
    expensesInr: amountTextSchema.safeParse(expensesText).data ?? null,
    revenueInr: amountTextSchema.safeParse(revenueText).data ?? null
  })
  const isLoss = profitInr !== null && profitInr < 0
  const color = isLoss ? 'cautionFill' : 'onBrand'

  return (
    <TripCard>
      <TripFigures trip={{ ...trip, actualStart, actualEnd }} weightKg={weightKg} />
      <View accessible style={styles.result}>
        {profitInr === null ? (
          <AppText variant="small" color="onBrandMuted" style={styles.label}>
            {t('trips.money.hint')}
          </AppText>
        ) : (
          <>
            <Icon icon={isLoss ? TrendingDown : TrendingUp} color={color} />
            <AppText color={color} isBold style={styles.label}>
              {t(isLoss ? 'trips.money.loss' : 'trips.money.profit')}
            </AppText>
            <AppText variant="title" color={color}>
              {formatRupees(Math.abs(profitInr))}
            </AppText>
          </>
        )}
      </View>
    </TripCard>
  )
}

const useStyles = createStyleHook(colors => ({
  label: { flexGrow: 1, maxWidth: '100%' },
  // The minimum height equals that of the two-line hint, so the fields below stay still while the user types.
  result: {
    alignContent: 'center',
    alignItems: 'center',
    borderColor: colors.brandRaised,
    borderTopWidth: 1,
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 50,
    paddingTop: SPACING.sm
  }
}))
