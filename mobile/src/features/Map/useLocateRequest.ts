import { isInsideChartArea } from '@chakara/domain/geo/bounds'
import type { ChartFocus } from '@components/Chart/useChartCamera'
import type { LivePosition } from '@hooks/useLivePosition'
import { useState } from 'react'

type LocateRequest = {
  /** True from a press of the locate button until there is a live position on the chart. */
  isPending: boolean
  /** The position that ended the latest request. */
  focus: ChartFocus | null
  toggleRequest: () => void
}

export function useLocateRequest({ state, reading }: LivePosition): LocateRequest {
  const [isPending, setIsPending] = useState(false)
  const [focus, setFocus] = useState<(ChartFocus & { focusKey: number }) | null>(null)

  if (isPending && state === 'live' && isInsideChartArea(reading)) {
    setIsPending(false)
    setFocus({ focusKey: (focus?.focusKey ?? 0) + 1, focusPositions: [reading], isZoomPreserved: true })
  }

  return { isPending, focus, toggleRequest: () => setIsPending(!isPending) }
}
