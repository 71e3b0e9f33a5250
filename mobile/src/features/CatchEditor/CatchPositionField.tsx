import type { Position } from '@chakara/domain/geo/position'
import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import type { Trip } from '@chakara/domain/records/trip'
import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { PositionPicker } from '@components/Chart/PositionPicker'
import { Field } from '@components/Form/Field'
import { LocationPrompt } from '@components/States/LocationPrompt'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { useProfile } from '@hooks/useProfile'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import type { CatchFormControl } from './catchForm'
import { GpsStatus } from './GpsStatus'
import { PositionStatus } from './PositionStatus'

type CatchPositionFieldProps = { control: CatchFormControl; trip: Trip | null; canUseGps: boolean }

export function CatchPositionField({ control, trip, canUseGps }: CatchPositionFieldProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { locationStore } = useAppServices()
  const { landingCentre } = useProfile()
  const { value, onChange } = useController({ control, name: 'position' }).field
  const [pickerCentre, setPickerCentre] = useState<Position | null>(null)
  const isGpsSelected = value === 'gps' && canUseGps
  const position = value === 'gps' ? null : value
  const isEmpty = !isGpsSelected && !position

  function openPicker(): void {
    const reading = canUseGps ? locationStore.getState().reading : null
    Keyboard.dismiss()
    // The first waypoint is usually the harbour, and the second a fishing ground.
    setPickerCentre(reading ?? trip?.waypoints[1] ?? landingCentre)
  }

  return (
    <Field label={t('records.position.label')}>
      <View style={[styles.card, isEmpty && !canUseGps && styles.cardWithoutIconButton]}>
        {isGpsSelected && <GpsStatus />}
        {position && (
          <PositionStatus
            icon={MapPin}
            color="primary"
            titleParts={[formatLatitude(position.lat), formatLongitude(position.lon)]}
          />
        )}
        {isEmpty && (
          <PositionStatus
            icon={MapPinOff}
            color="textMuted"
            titleParts={[t('records.position.none')]}
            detail={t('records.position.noneHint')}
          />
        )}
        <Button variant="link" label={t('records.position.map')} onPress={openPicker} style={styles.mapButton} />
        {!isEmpty && (
          <IconButton icon={X} color="textMuted" label={t('records.position.remove')} onPress={() => onChange(null)} />
        )}
        {isEmpty && canUseGps && (
          <IconButton
            icon={LocateFixed}
            color="primary"
            label={t('records.position.useGps')}
            onPress={() => onChange('gps')}
          />
        )}
      </View>
      {isGpsSelected && <LocationPrompt message={t('records.position.deniedPrompt')} />}
      {pickerCentre && (
        <PositionPicker
          title={t('records.position.pickerTitle')}
          initialPosition={position}
          defaultCentre={pickerCentre}
          onConfirm={onChange}
          onClose={() => setPickerCentre(null)}
        />
      )}
    </Field>
  )
}

const useStyles = createStyleHook(colors => ({
  card: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.md
  },
  cardWithoutIconButton: { paddingRight: SPACING.sm },
  mapButton: { maxWidth: '35%' }
}))
