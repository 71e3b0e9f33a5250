import { Notice } from '@components/States/Notice'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import Satellite from 'lucide-react-native/icons/satellite'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** A larger error indicates a position from cell towers, or a permission for approximate location only. */
const MAX_SATELLITE_ERROR_M = 100

export function WeakSignalNotice({ accuracyM }: { accuracyM: number | null }): ReactNode {
  const { t } = useTranslation()
  const { formatMetres } = useMeasurementFormat()
  if (accuracyM === null || accuracyM <= MAX_SATELLITE_ERROR_M) return null

  const message = t('activeTrip.gps.weak', { distance: formatMetres(accuracyM, 0).text })

  return <Notice tone="caution" icon={Satellite} message={message} isFullWidth />
}
