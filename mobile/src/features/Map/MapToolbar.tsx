import type { RegionId } from '@chakara/domain/regions/regions'
import { IconButton } from '@components/Buttons/IconButton'
import { SelectButton } from '@components/Form/SelectButton'
import { SPACING } from '@constants/layout'
import type { AdvisoriesResult } from '@hooks/useAdvisories'
import { useRegionOptions } from '@hooks/useRegionOptions'
import { useViewedRegion } from '@hooks/useViewedRegion'
import Layers from 'lucide-react-native/icons/layers'
import LayersMinus from 'lucide-react-native/icons/layers-minus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LayerSheet } from './LayerSheet'
import { MapStatus } from './MapStatus'
import type { MapLayers } from './useMapLayers'

type MapToolbarProps = { result: AdvisoriesResult; layers: MapLayers; onClearSelection: () => void }

export function MapToolbar({ result, layers, onClearSelection }: MapToolbarProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const regionOptions = useRegionOptions()
  const { regionId, selectRegion } = useViewedRegion()
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false)

  function changeRegion(selectedId: RegionId): void {
    onClearSelection()
    selectRegion(selectedId)
  }

  function openLayerSheet(): void {
    onClearSelection()
    setIsLayerSheetOpen(true)
  }

  return (
    <View style={[styles.toolbar, { top: insets.top + SPACING.sm }]}>
      <View style={styles.controls}>
        <SelectButton
          isFloating
          label={t('common.region')}
          options={regionOptions}
          value={regionId}
          onChange={changeRegion}
        />
        <IconButton
          variant="floating"
          icon={RefreshCw}
          label={t('map.refresh')}
          onPress={result.refresh}
          style={styles.refreshButton}
        />
        <IconButton
          variant="floating"
          icon={layers.hiddenLayers.length > 0 ? LayersMinus : Layers}
          label={t('map.layers.title')}
          onPress={openLayerSheet}
        />
      </View>
      <MapStatus result={result} regionId={regionId} />
      {isLayerSheetOpen && <LayerSheet layers={layers} onClose={() => setIsLayerSheetOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  refreshButton: { marginLeft: 'auto' },
  toolbar: { gap: SPACING.sm, left: SPACING.lg, pointerEvents: 'box-none', position: 'absolute', right: SPACING.lg }
})
