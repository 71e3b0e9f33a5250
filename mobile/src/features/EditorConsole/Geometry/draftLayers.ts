import { buildDraftGeometry, type GeometryDraft } from '@chakara/domain/editing/geometryDraft'
import type { ChartCanvasProps } from '@components/Chart/ChartCanvas'

// More numbered circles than this would cover the line that they belong to.
const MAX_NUMBERED_VERTEX_COUNT = 12

/** Returns the chart props that draw `draft`. Of a long line, only the first vertex has a number. */
export function buildDraftLayers(
  draft: GeometryDraft
): Pick<ChartCanvasProps, 'draftGeometry' | 'routes' | 'waypoints'> {
  const { vertices } = draft
  const draftGeometry = buildDraftGeometry(draft)

  return {
    draftGeometry,
    routes: draftGeometry ? [] : [vertices],
    waypoints: vertices.length > MAX_NUMBERED_VERTEX_COUNT ? vertices.slice(0, 1) : vertices
  }
}
