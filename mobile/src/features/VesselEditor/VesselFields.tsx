import {
  GEAR_TYPES,
  MAX_CREW_COUNT,
  MAX_ENGINE_HP,
  MAX_REGISTRATION_NO_LENGTH,
  MAX_VESSEL_LENGTH_M,
  MAX_VESSEL_NAME_LENGTH
} from '@chakara/domain/records/vessel'
import { FormTextField } from '@components/Form/FormTextField'
import { SelectField } from '@components/Form/SelectField'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { VesselForm } from './useVesselForm'

export function VesselFields({ control }: Pick<VesselForm, 'control'>): ReactNode {
  const { t } = useTranslation()
  const { field: gearField } = useController({ control, name: 'gearType' })

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('records.vesselEditor.name')}
        errorText={t('records.vesselEditor.nameError', { max: MAX_VESSEL_NAME_LENGTH })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="registrationNo"
        label={t('records.vesselEditor.registrationNo')}
        errorText={t('records.vesselEditor.registrationNoError', { max: MAX_REGISTRATION_NO_LENGTH })}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="lengthM"
        label={t('records.vesselEditor.length')}
        errorText={t('records.vesselEditor.lengthError', { max: MAX_VESSEL_LENGTH_M })}
        unit={t('measurements.metres')}
        isOptional
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="engineHp"
        label={t('records.vesselEditor.enginePower')}
        errorText={t('records.vesselEditor.enginePowerError', { max: MAX_ENGINE_HP })}
        unit={t('records.horsepower')}
        isOptional
        inputMode="decimal"
      />
      <SelectField
        label={t('records.vesselEditor.gearType')}
        options={GEAR_TYPES.map(gearType => ({ value: gearType, label: t(`records.gearType.${gearType}`) }))}
        value={gearField.value}
        onChange={gearField.onChange}
      />
      <FormTextField
        control={control}
        name="crewCount"
        label={t('records.vesselEditor.crew')}
        errorText={t('records.vesselEditor.crewError', { max: MAX_CREW_COUNT })}
        isOptional
        inputMode="numeric"
      />
    </>
  )
}
