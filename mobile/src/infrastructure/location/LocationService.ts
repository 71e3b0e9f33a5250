import type { Position } from '@chakara/domain/geo/position'

export type PositionReading = Position & {
  accuracyM: number | null
  speedMps: number | null
  /** An epoch time. */
  measuredAt: number
}

export interface LocationService {
  /** True when the app has the permission and the phone's location setting is on. */
  checkAccess(): Promise<boolean>
  /** Shows the system prompt, or opens the system settings when the prompt can no longer appear. */
  requestAccess(): Promise<void>
  /** Starts the receiver and resolves to the function that stops it. */
  watchPosition(listener: (reading: PositionReading) => void): Promise<() => void>
}
