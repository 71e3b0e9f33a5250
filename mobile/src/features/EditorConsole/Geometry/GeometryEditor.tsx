import { changeDraftType, GEOMETRY_TYPES, type GeometryDraft } from '@chakara/domain/editing/geometryDraft'
import type { Geometry } from '@chakara/domain/geo/geometry'
import type { Position } from '@chakara/domain/geo/position'
import type { RegionId } from '@chakara/domain/regions/regions'
import { SegmentedControl } from '@components/Form/SegmentedControl'
import { ModalScreen } from '@components/Sheets/ModalScreen'
import { SPACING } from '@constants/layout'
import { useDiscardDialog } from '@hooks/useDiscardDialog'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DrawingChart } from './DrawingChart'
import { GeometryFooter } from './GeometryFooter'
import { useGeometryEditing } from './useGeometryEditing'
import { VertexForm } from './VertexForm'
import { VertexList } from './VertexList'

type GeometryEditorProps = {
  initialDraft: GeometryDraft
  /** The chart starts on this region when `initialDraft` has no vertices. */
  region: RegionId
  /** Receives a valid geometry. */
  onConfirm: (geometry: Geometry) => void
  onClose: () => void
}

export function GeometryEditor({ initialDraft, region, onConfirm, onClose }: GeometryEditorProps): ReactNode {
  const { t } = useTranslation()
  const confirmDiscard = useDiscardDialog()
  const editing = useGeometryEditing(initialDraft)
  // A typed position can be outside the visible area, so each one fits the chart again. A tap leaves the chart still.
  const [typedVertexCount, setTypedVertexCount] = useState(0)
  const { draft, activeIndex, deactivateVertex } = editing

  function setTypedVertex(position: Position): void {
    editing.setVertex(position)
    setTypedVertexCount(typedVertexCount + 1)
  }

  function confirmGeometry(geometry: Geometry): void {
    if (editing.hasChanges) onConfirm(geometry)
    onClose()
  }

  async function discardChanges(): Promise<void> {
    if (await confirmDiscard()) onClose()
  }

  const headerProps =
    activeIndex === null
      ? { title: t('editorConsole.geometry.label'), onClose: editing.hasChanges ? discardChanges : onClose }
      : {
          title: t('editorConsole.geometry.vertex', { number: activeIndex + 1 }),
          subtitle: t('form.position.hint'),
          onClose: deactivateVertex
        }

  return (
    <ModalScreen {...headerProps}>
      {activeIndex === null && (
        <View style={styles.types}>
          <SegmentedControl
            label={t('editorConsole.geometry.shape')}
            options={GEOMETRY_TYPES.map(value => ({ value, label: t(`editorConsole.geometry.types.${value}`) }))}
            value={draft.type}
            onChange={type => type !== draft.type && editing.changeDraft(changeDraftType(draft, type))}
          />
        </View>
      )}
      <DrawingChart editing={editing} region={region} focusKey={typedVertexCount} />
      {activeIndex === null ? (
        <View style={styles.panel}>
          <VertexList editing={editing} />
          <GeometryFooter draft={draft} onConfirm={confirmGeometry} />
        </View>
      ) : (
        <VertexForm
          initialPosition={draft.vertices[activeIndex] ?? null}
          onConfirm={setTypedVertex}
          onCancel={deactivateVertex}
        />
      )}
    </ModalScreen>
  )
}

const styles = StyleSheet.create({
  // The height is independent of the vertices, because resizing the chart would move it between two taps.
  panel: { height: '40%' },
  types: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }
})
