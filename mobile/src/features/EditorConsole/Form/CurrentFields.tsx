import { advisoryInputSchema } from '@chakara/domain/advisories/advisory'
import { parseDecimal } from '@chakara/domain/numbers/decimalParsing'
import { FormTextField } from '@components/Form/FormTextField'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FieldGroupProps } from './formTypes'

export function CurrentFields({ control }: FieldGroupProps): ReactNode {
  const { t } = useTranslation()
  const { formatCompassPoint } = useMeasurementFormat()
  const directionText = useWatch({ control, name: 'currentDirDeg' })
  const directionDeg = advisoryInputSchema.shape.currentDirDeg.safeParse(parseDecimal(directionText).value).data ?? null

  return (
    <>
      <FormTextField
        control={control}
        name="currentSpeedKn"
        label={t('editorConsole.form.currentSpeed')}
        errorText={t('editorConsole.form.currentSpeedError')}
        unit={t('measurements.speedUnit.nm')}
        inputMode="decimal"
        isOptional
      />
      <FormTextField
        control={control}
        name="currentDirDeg"
        label={t('editorConsole.form.currentDirection')}
        errorText={t('editorConsole.form.currentDirectionError')}
        unit={directionDeg === null ? '°' : `° ${formatCompassPoint(directionDeg)}`}
        inputMode="decimal"
        isOptional
      />
    </>
  )
}
