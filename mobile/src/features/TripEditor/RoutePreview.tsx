import type { Position } from '@chakara/domain/geo/position'
import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, SPACING } from '@constants/layout'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { RouteChart } from './RouteChart'

const CHART_HEIGHT = 256

type RoutePreviewProps = { waypoints: readonly Position[]; hasAdvisories: boolean; onOpen: () => void }

export function RoutePreview({ waypoints, hasAdvisories, onOpen }: RoutePreviewProps): ReactNode {
  const { t } = useTranslation()

  return (
    <RouteChart
      waypoints={waypoints}
      hasAdvisories={hasAdvisories}
      focusKey={JSON.stringify(waypoints)}
      height={CHART_HEIGHT}
      topInset={MIN_TOUCH_SIZE}
      isInteractive={false}
      onPress={onOpen}
    >
      {waypoints.length === 0 ? (
        <Button icon={MapPinPlus} label={t('trips.route.drawOnMap')} onPress={onOpen} style={styles.button} />
      ) : (
        <IconButton
          variant="floating"
          icon={Maximize2}
          label={t('trips.route.openMap')}
          onPress={onOpen}
          style={styles.button}
        />
      )}
    </RouteChart>
  )
}

const styles = StyleSheet.create({
  button: { boxShadow: FLOATING_SHADOW, maxWidth: '90%', position: 'absolute', right: SPACING.md, top: SPACING.md }
})
