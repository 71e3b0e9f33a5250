import { SECOND_MS } from '@chakara/domain/time/durations'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** Returns the epoch time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number = 20 * SECOND_MS): number {
  const [currentTime, setCurrentTime] = useState(Date.now)

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(Date.now())
    const interval = setInterval(updateTime, intervalMs)
    const subscription = AppState.addEventListener('change', updateTime)

    return () => {
      clearInterval(interval)
      subscription.remove()
    }
  }, [intervalMs])

  return currentTime
}
