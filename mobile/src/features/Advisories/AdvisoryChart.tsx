import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { ValidityState } from '@chakara/domain/advisories/validity'
import { IconButton } from '@components/Buttons/IconButton'
import { Chart } from '@components/Chart/Chart'
import { SPACING } from '@constants/layout'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { type BearingLine, listBearingPositions } from '@infrastructure/chart/navigationOverlays'
import { useRouter } from 'expo-router'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

export const ADVISORY_CHART_HEIGHT = 190

type AdvisoryChartProps = {
  advisory: Advisory
  state: ValidityState
  drawnAdvisories: readonly Advisory[]
  bearingLine: BearingLine
}

export function AdvisoryChart({ advisory, state, drawnAdvisories, bearingLine }: AdvisoryChartProps): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { nearbyRegionIds, selectRegion } = useViewedRegion()
  const { origin, destination } = bearingLine
  // The button takes the right-hand corner in which the bearing line does not end.
  const isSlopePositive = (destination.lat - origin.lat) * (destination.lon - origin.lon) > 0

  function openMap(): void {
    if (!nearbyRegionIds.includes(advisory.region)) selectRegion(advisory.region)
    router.dismissTo({ pathname: '/map', params: { advisoryId: advisory.id } })
  }

  return (
    <Chart
      height={ADVISORY_CHART_HEIGHT}
      isInteractive={false}
      focusPositions={listBearingPositions(bearingLine)}
      focusKey={`${advisory.id}:${advisory.updatedAt}`}
      advisories={drawnAdvisories}
      selectedAdvisoryId={advisory.id}
      expiredAdvisoryId={state === 'expired' ? advisory.id : undefined}
      bearingLine={bearingLine}
      markedPosition={origin}
    >
      {state === 'active' && (
        <IconButton
          variant="floating"
          icon={Maximize2}
          label={t('advisories.detail.showOnMap')}
          onPress={openMap}
          style={[styles.button, isSlopePositive ? styles.bottom : styles.top]}
        />
      )}
    </Chart>
  )
}

const styles = StyleSheet.create({
  bottom: { bottom: SPACING.md },
  button: { position: 'absolute', right: SPACING.md },
  top: { top: SPACING.md }
})
