import type { ChartFocus } from '@components/Chart/useChartCamera'
import { useState } from 'react'

/**
 * Returns the focus whose `focusKey` changed most recently, or the last of several that changed together. A request
 * that becomes `null` leaves the camera where it is.
 */
export function useLatestFocus(defaultFocus: ChartFocus, ...requests: (ChartFocus | null)[]): ChartFocus {
  const candidates = [defaultFocus, ...requests]
  const keys = candidates.map(candidate => candidate?.focusKey)
  const [latest, setLatest] = useState({ keys, focus: requests.findLast(Boolean) ?? defaultFocus, revision: 0 })

  if (keys.some((key, index) => key !== latest.keys[index])) {
    const focus = candidates.findLast((candidate, index) => candidate && keys[index] !== latest.keys[index])
    setLatest(focus ? { keys, focus, revision: latest.revision + 1 } : { ...latest, keys })
  }

  return { ...latest.focus, focusKey: latest.revision }
}
