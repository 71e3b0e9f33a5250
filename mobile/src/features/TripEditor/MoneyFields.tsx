import { MAX_AMOUNT_INR, MAX_FUEL_LITRES } from '@chakara/domain/records/trip'
import { formatRupees } from '@chakara/domain/trips/profit'
import { FieldPair } from '@components/Form/FieldPair'
import { FormTextField } from '@components/Form/FormTextField'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { TripControl } from './useTripForm'

const AMOUNT_FIELD_NAMES = ['expensesInr', 'revenueInr'] as const

export function MoneyFields({ control }: { control: TripControl }): ReactNode {
  const { t } = useTranslation()

  return (
    <>
      <FieldPair>
        {AMOUNT_FIELD_NAMES.map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`trips.fields.${name}`)}
            errorText={t('trips.errors.amount', { maxAmount: formatRupees(MAX_AMOUNT_INR) })}
            unit="₹"
            keyboardType="decimal-pad"
          />
        ))}
      </FieldPair>
      <FormTextField
        control={control}
        name="fuelLitres"
        label={t('trips.fields.fuelLitres')}
        errorText={t('trips.errors.fuel', { maxLitres: MAX_FUEL_LITRES })}
        unit={t('trips.money.litresUnit')}
        keyboardType="decimal-pad"
      />
    </>
  )
}
