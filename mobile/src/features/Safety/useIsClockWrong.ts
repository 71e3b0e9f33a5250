import { isClockWrong } from '@chakara/domain/time/dataAge'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useSyncEngineValue } from '@hooks/useRecords'

/** Compares the phone's clock with the server time of the latest sync, so it also works offline. */
export function useIsClockWrong(): boolean {
  // Repeats the comparison periodically. Its value is unsuitable, because it is hours old when the app resumes.
  useCurrentTime()

  return useSyncEngineValue(syncEngine => isClockWrong(Date.now(), syncEngine.getCurrentTime()))
}
