import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import { useLivePosition } from '@hooks/useLivePosition'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import Locate from 'lucide-react-native/icons/locate'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PositionStatus } from './PositionStatus'

const STATE_ICONS = {
  live: { icon: LocateFixed, color: 'primary' },
  searching: { icon: Locate, color: 'primary' },
  lost: { icon: LocateOff, color: 'caution' },
  denied: { icon: LocateOff, color: 'textMuted' }
} as const

/** The GNSS receiver runs while this component is mounted. */
export function GpsStatus(): ReactNode {
  const { t } = useTranslation()
  const { formatMetres } = useMeasurementFormat()
  const { state, reading } = useLivePosition()

  if (state !== 'live') {
    return (
      <PositionStatus
        {...STATE_ICONS[state]}
        titleParts={[t(`activeTrip.gps.${state}Title`)]}
        detail={t('records.position.saveHint')}
      />
    )
  }

  return (
    <PositionStatus
      {...STATE_ICONS.live}
      titleParts={[formatLatitude(reading.lat), formatLongitude(reading.lon)]}
      detail={
        reading.accuracyM === null
          ? t('records.position.fromGps')
          : t('records.position.fromGpsWithin', { accuracy: formatMetres(Math.ceil(reading.accuracyM), 0).text })
      }
    />
  )
}
