import type { Advisory } from '@chakara/domain/advisories/advisory'
import { useState } from 'react'

import { useActionResult } from '../useActionResult'

export type Selection = {
  /** The selected advisories among the visible ones. Those that a filter hides are never included. */
  advisories: Advisory[]
  /** False for an empty array. */
  areAllSelected: (advisories: readonly Advisory[]) => boolean
  setSelected: (advisories: readonly Advisory[], isSelected: boolean) => void
  clearSelection: () => void
}

export function useSelection(visibleAdvisories: readonly Advisory[]): Selection {
  const { clearResult } = useActionResult()
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())

  function setSelected(advisories: readonly Advisory[], isSelected: boolean): void {
    const newIds = new Set(selectedIds)
    for (const { id } of advisories) {
      if (isSelected) newIds.add(id)
      else newIds.delete(id)
    }
    setSelectedIds(newIds)
    clearResult()
  }

  return {
    advisories: visibleAdvisories.filter(({ id }) => selectedIds.has(id)),
    areAllSelected: advisories => advisories.length > 0 && advisories.every(({ id }) => selectedIds.has(id)),
    setSelected,
    clearSelection: () => setSelectedIds(new Set())
  }
}
