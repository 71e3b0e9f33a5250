import type { Position } from '@chakara/domain/geo/position'
import type { Palette } from '@constants/colors'

import type { ChartCamera } from './camera'
import type { ChartOverlay } from './overlay'

/** A renderer draws `buildChartStyle` and `overlays`, and reports events. It contains no other logic. */
export type ChartRendererProps = {
  colors: Palette
  /** From bottom to top. The ids and their order never change. */
  overlays: ChartOverlay[]
  /** The renderer moves to `camera` whenever it receives a new object. */
  camera: ChartCamera
  isInteractive: boolean
  onPress: (position: Position) => void
  onCameraChange: (camera: ChartCamera) => void
  onError: () => void
}
