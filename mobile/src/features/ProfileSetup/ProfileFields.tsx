import type { Position } from '@chakara/domain/geo/position'
import { getDefaultLandingCentre, LANDING_CENTRES, type LandingCentre } from '@chakara/domain/regions/landingCentres'
import type { RegionId } from '@chakara/domain/regions/regions'
import { PositionPicker } from '@components/Chart/PositionPicker'
import { FormTextField } from '@components/Form/FormTextField'
import { SelectField } from '@components/Form/SelectField'
import { formatPosition } from '@chakara/domain/geo/positionFormat'
import { useRegionOptions } from '@hooks/useRegionOptions'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { ProfileForm } from './useProfileForm'

const CUSTOM_CENTRE_VALUE = 'custom-centre'
const OPEN_MAP_VALUE = 'open-map'

/** The name, home coast and landing centre. */
export function ProfileFields({ form: { control, setValue } }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation()
  const regionOptions = useRegionOptions()
  const [homeRegion, landingCentre] = useWatch({ control, name: ['homeRegion', 'landingCentre'] })
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  const bundledCentres = LANDING_CENTRES[homeRegion]
  const selectedCentre = bundledCentres.find(
    ({ name, lat, lon }) => name === landingCentre.name && lat === landingCentre.lat && lon === landingCentre.lon
  )
  const centreOptions = [
    ...bundledCentres.map(({ name }) => ({ value: name, label: name })),
    ...(selectedCentre ? [] : [{ value: CUSTOM_CENTRE_VALUE, label: formatPosition(landingCentre) }]),
    { value: OPEN_MAP_VALUE, label: t('profile.chooseOnMap') }
  ]

  function setLandingCentre(centre: LandingCentre): void {
    setValue('landingCentre', { ...centre }, { shouldDirty: true })
  }

  function selectRegion(regionId: RegionId): void {
    if (regionId === homeRegion) return

    setValue('homeRegion', regionId, { shouldDirty: true })
    setLandingCentre(getDefaultLandingCentre(regionId))
  }

  function selectCentre(value: string): void {
    const centre = bundledCentres.find(({ name }) => name === value)
    if (centre) setLandingCentre(centre)
    else setIsPickerOpen(true)
  }

  function setCustomPosition(position: Position): void {
    setLandingCentre({ ...position, name: selectedCentre ? '' : landingCentre.name })
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        errorText={t('profile.nameError')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <SelectField label={t('profile.homeCoast')} options={regionOptions} value={homeRegion} onChange={selectRegion} />
      <SelectField
        label={t('profile.landingCentre')}
        options={centreOptions}
        value={selectedCentre?.name ?? CUSTOM_CENTRE_VALUE}
        onChange={selectCentre}
      />
      {!selectedCentre && (
        <FormTextField
          control={control}
          name="landingCentre.name"
          label={t('profile.landingCentreName')}
          errorText={t('profile.landingCentreNameError')}
          autoCapitalize="words"
        />
      )}
      {isPickerOpen && (
        <PositionPicker
          title={t('profile.landingCentre')}
          initialPosition={selectedCentre ? null : landingCentre}
          defaultCentre={landingCentre}
          isLimitedToChart
          onConfirm={setCustomPosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
