import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { ValidityState } from '@chakara/domain/advisories/validity'
import { IconButton } from '@components/Buttons/IconButton'
import { Chart } from '@components/Chart/Chart'
import { SPACING } from '@constants/layout'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { padPosition } from '@infrastructure/chart/camera'
import type { BearingLine } from '@infrastructure/chart/navigationOverlays'
import { useRouter } from 'expo-router'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

export const ADVISORY_CHART_HEIGHT = 190

const DESTINATION_MARGIN_KM = 8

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

  function openMap(): void {
    if (!nearbyRegionIds.includes(advisory.region)) selectRegion(advisory.region)
    router.dismissTo({ pathname: '/map', params: { advisoryId: advisory.id } })
  }

  return (
    <Chart
      height={ADVISORY_CHART_HEIGHT}
      isInteractive={false}
      focusPositions={[bearingLine.origin, ...padPosition(bearingLine.destination, DESTINATION_MARGIN_KM)]}
      focusKey={`${advisory.id}:${advisory.updatedAt}`}
      advisories={drawnAdvisories}
      selectedAdvisoryId={advisory.id}
      expiredAdvisoryId={state === 'expired' ? advisory.id : undefined}
      bearingLine={bearingLine}
      markedPosition={bearingLine.origin}
    >
      {state === 'active' && (
        <IconButton
          variant="floating"
          icon={Maximize2}
          label={t('advisories.detail.showOnMap')}
          onPress={openMap}
          style={styles.button}
        />
      )}
    </Chart>
  )
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.md, top: SPACING.md }
})
