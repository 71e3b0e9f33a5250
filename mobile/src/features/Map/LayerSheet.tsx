import { AppText } from '@components/Elements/AppText'
import { SwitchRow } from '@components/Form/SwitchRow'
import { ListRow } from '@components/Layout/ListRow'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { SPACING } from '@constants/layout'
import { BoundaryCoverageNotice } from '@features/Boundary/BoundaryCoverageNotice'
import { useProfile } from '@hooks/useProfile'
import { useViewedRegion } from '@hooks/useViewedRegion'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Swatch, type SwatchProps } from './Swatch'
import type { LayerId, MapLayers } from './useMapLayers'

type LegendEntry = SwatchProps & { label: string; description?: string }

/** The layer switches, which are also the legend. Warnings and the sea boundary cannot be hidden. */
export function LayerSheet({ layers, onClose }: { layers: MapLayers; onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { recordKeeping } = useProfile()
  const { regionId, landingCentre } = useViewedRegion()

  const switchEntries: (LegendEntry & { layer: LayerId })[] = [
    { layer: 'pfz', shape: 'zone', color: 'pfz', label: t('advisories.category.pfz') },
    { layer: 'bloom', shape: 'area', color: 'bloom', label: t('advisories.category.bloom') },
    { layer: 'current', shape: 'arrow', color: 'current', label: t('advisories.category.current') },
    { layer: 'tide_note', shape: 'area', color: 'primary', label: t('advisories.category.tide_note') },
    { layer: 'routes', shape: 'route', color: 'primary', label: t('map.layers.routes') },
    { layer: 'position', shape: 'boat', color: 'primary', label: t('map.layers.position') }
  ]
  const fixedEntries: LegendEntry[] = [
    { shape: 'area', color: 'danger', label: t('advisories.category.warning') },
    {
      shape: 'dashes',
      color: 'chartBoundary',
      label: t('map.layers.boundary'),
      description: t('map.layers.boundaryNote')
    },
    { shape: 'marker', color: 'cautionFill', label: `${t('map.layers.landingCentre')} · ${landingCentre.name}` },
    { shape: 'fill', color: 'chartDepth200', label: t('map.layers.deepWater') }
  ]

  return (
    <ModalSheet title={t('map.layers.title')} onClose={onClose}>
      {switchEntries
        .filter(({ layer }) => recordKeeping || layer !== 'routes')
        .map(({ layer, label, shape, color }) => (
          <SwitchRow
            key={layer}
            label={label}
            leading={<Swatch shape={shape} color={color} />}
            value={!layers.hiddenLayers.includes(layer)}
            onChange={isVisible => layers.setLayerVisible(layer, isVisible)}
          />
        ))}
      <SectionHeading title={t('map.layers.alwaysShown')} />
      {fixedEntries.map(({ label, description, shape, color }) => (
        <ListRow key={label} accessible leading={<Swatch shape={shape} color={color} />}>
          <AppText>{label}</AppText>
          {description && (
            <AppText variant="small" color="textMuted">
              {description}
            </AppText>
          )}
        </ListRow>
      ))}
      <View style={styles.footer}>
        <BoundaryCoverageNotice regionId={regionId} />
        <AppText variant="caption" color="textMuted">
          {t('map.layers.attribution')}
        </AppText>
      </View>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, padding: SPACING.lg }
})
