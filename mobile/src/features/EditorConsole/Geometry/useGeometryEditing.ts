import { appendVertex, type GeometryDraft, moveVertex } from '@chakara/domain/editing/geometryDraft'
import type { Position } from '@chakara/domain/geo/position'
import { useState } from 'react'

export type GeometryEditing = {
  draft: GeometryDraft
  hasChanges: boolean
  /** The vertex that is being moved or typed. It equals the vertex count for a new vertex. */
  activeIndex: number | null
  /** The list returns to this vertex after it is moved or typed. */
  lastActiveIndex: number
  activateVertex: (index: number) => void
  deactivateVertex: () => void
  changeDraft: (draft: GeometryDraft) => void
  /** Moves the active vertex to `position`, or appends a vertex when no existing one is active. */
  setVertex: (position: Position) => void
  undoChange: () => void
}

export function useGeometryEditing(initialDraft: GeometryDraft): GeometryEditing {
  const [history, setHistory] = useState<GeometryDraft[]>([])
  const [lastActiveIndex, setLastActiveIndex] = useState(0)
  const [isVertexActive, setIsVertexActive] = useState(false)
  const draft = history.at(-1) ?? initialDraft
  const activeIndex = isVertexActive ? lastActiveIndex : null
  const deactivateVertex = (): void => setIsVertexActive(false)

  function activateVertex(index: number): void {
    setLastActiveIndex(index)
    setIsVertexActive(true)
  }

  function changeDraft(newDraft: GeometryDraft): void {
    setHistory([...history, newDraft])
    deactivateVertex()
  }

  function setVertex(position: Position): void {
    const isMove = activeIndex !== null && activeIndex < draft.vertices.length
    changeDraft(isMove ? moveVertex(draft, activeIndex, position) : appendVertex(draft, position))
  }

  function undoChange(): void {
    setHistory(history.slice(0, -1))
    deactivateVertex()
  }

  return {
    draft,
    hasChanges: history.length > 0,
    activeIndex,
    lastActiveIndex,
    activateVertex,
    deactivateVertex,
    changeDraft,
    setVertex,
    undoChange
  }
}
