import { useEffect, useEffectEvent } from 'react'

import { useIsForeground } from './useIsForeground'
import { useIsOnline } from './useIsOnline'

/** Calls `effect` on mount, on reconnect and on foreground, and then every `intervalMs`, while online. */
export function useOnlineEffect(effect: () => unknown, intervalMs?: number): void {
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()
  const runEffect = useEffectEvent(effect)

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined

    runEffect()
    if (intervalMs === undefined) return undefined

    const interval = setInterval(() => runEffect(), intervalMs)

    return () => clearInterval(interval)
  }, [isOnline, isForeground, intervalMs])
}
