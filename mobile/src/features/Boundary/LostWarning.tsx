import { IconButton } from '@components/Buttons/IconButton'
import type { ColorToken } from '@constants/colors'
import { SPACING } from '@constants/layout'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useTimeFormat } from '@hooks/useTimeFormat'
import LocateOff from 'lucide-react-native/icons/locate-off'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { WarningMessage } from './WarningMessage'
import type { ActiveWarning } from './warningText'

type LostWarningProps = {
  warning: ActiveWarning
  color: ColorToken
  isDenied: boolean
  currentTime: number
  onHide: () => void
}

/** The last warning after the readings have stopped. It gives no direction, because the boat can have moved. */
export function LostWarning({ warning, color, isDenied, currentTime, onHide }: LostWarningProps): ReactNode {
  const { t } = useTranslation()
  const { formatDistance } = useMeasurementFormat()
  const { formatAge } = useTimeFormat()
  const { distanceKm, isBeyond, neighbour } = warning.boundary
  const title = t(isDenied ? 'boundary.locationOff' : 'boundary.lost')
  const detail = t(isBeyond ? 'boundary.lastKnown.beyond' : 'boundary.lastKnown.near', {
    distance: formatDistance(distanceKm).text,
    country: t(`boundary.countries.${neighbour}`),
    age: formatAge(warning.measuredAt, currentTime)
  })

  return (
    <WarningMessage icon={LocateOff} color={color} title={title} detail={detail}>
      <IconButton icon={X} color={color} label={t('boundary.hide')} onPress={onHide} style={styles.hideButton} />
    </WarningMessage>
  )
}

const styles = StyleSheet.create({
  hideButton: { marginRight: -SPACING.md }
})
