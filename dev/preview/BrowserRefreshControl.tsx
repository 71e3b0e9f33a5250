import { type MouseEvent, type ReactNode, useRef } from 'react'
import { ActivityIndicator, type RefreshControlProps } from 'react-native'

const MIN_PULL_DISTANCE_PX = 80

/** Dragging downwards with the mouse refreshes. react-native-web passes the scroll view as `children`. */
export function BrowserRefreshControl({ refreshing, onRefresh, tintColor, children }: RefreshControlProps): ReactNode {
  const startY = useRef(Infinity)

  function startPull(event: MouseEvent): void {
    startY.current = event.pageY
  }

  function endPull(event: MouseEvent): void {
    if (event.pageY - startY.current < MIN_PULL_DISTANCE_PX) return

    // The pull must not also press the control under the pointer.
    event.stopPropagation()
    onRefresh?.()
  }

  return (
    <div className="refresh-control" onMouseDownCapture={startPull} onClickCapture={endPull}>
      {refreshing && <ActivityIndicator color={tintColor} style={{ padding: 12 }} />}
      {children}
    </div>
  )
}
