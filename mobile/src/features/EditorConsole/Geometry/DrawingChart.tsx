import { createEmptyDraft } from '@chakara/domain/editing/geometryDraft'
import { listBoundsCorners } from '@chakara/domain/editing/listing'
import type { RegionId } from '@chakara/domain/regions/regions'
import { IconButton } from '@components/Buttons/IconButton'
import { Chart } from '@components/Chart/Chart'
import { SPACING } from '@constants/layout'
import { useProfile } from '@hooks/useProfile'
import Eraser from 'lucide-react-native/icons/eraser'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { buildDraftLayers } from './draftLayers'
import type { GeometryEditing } from './useGeometryEditing'

type DrawingChartProps = { editing: GeometryEditing; region: RegionId; focusKey: number }

export function DrawingChart({ editing, region, focusKey }: DrawingChartProps): ReactNode {
  const { t } = useTranslation()
  const { units } = useProfile()
  const { draft, activeIndex } = editing
  const hasVertices = draft.vertices.length > 0

  return (
    <Chart
      {...buildDraftLayers(draft)}
      focusPositions={hasVertices ? draft.vertices : listBoundsCorners({ region, geometry: null })}
      focusKey={focusKey}
      markedPosition={activeIndex === null ? null : draft.vertices[activeIndex]}
      scaleUnits={units}
      onPress={editing.setVertex}
    >
      <View style={styles.tools}>
        <IconButton
          variant="floating"
          icon={Undo2}
          label={t('editorConsole.geometry.undo')}
          isDisabled={!editing.hasChanges}
          onPress={editing.undoChange}
        />
        <IconButton
          variant="floating"
          icon={Eraser}
          label={t('editorConsole.geometry.clear')}
          isDisabled={!hasVertices}
          onPress={() => editing.changeDraft(createEmptyDraft(draft.type))}
        />
      </View>
    </Chart>
  )
}

const styles = StyleSheet.create({
  tools: { gap: SPACING.sm, position: 'absolute', right: SPACING.md, top: SPACING.md }
})
