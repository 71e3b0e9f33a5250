import type { SyncMetadata } from './replica'

/**
 * The server read `serverTime` at an unknown point between the device times `requestTime` and `responseTime`. The
 * possible offset nearest to 0 is returned, so a slow response or a suspended app does not shift a correct clock.
 */
export function calculateClockOffsetMs(serverTime: number, requestTime: number, responseTime: number): number {
  return Math.max(serverTime - responseTime, Math.min(0, serverTime - requestTime))
}

/** `lastServerTime` is the lower limit, because a device clock can be set back after the offset was measured. */
export function correctDeviceTime(deviceTime: number, { clockOffsetMs, lastServerTime }: SyncMetadata): number {
  return Math.max(deviceTime + clockOffsetMs, lastServerTime)
}
