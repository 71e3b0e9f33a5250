import { type BoundaryStatus, calculateBoundaryStatus, isReadingDue } from '@chakara/domain/boundaries/boundaryStatus'
import { isReadingLost, READING_LIFETIME_MS } from '@chakara/domain/navigation/readingAge'
import { useAppServices } from '@hooks/useAppServices'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useIsForeground } from '@hooks/useIsForeground'
import { useLocationReceiver } from '@hooks/useLocationReceiver'
import { useEffect, useEffectEvent, useState } from 'react'

import { useBoundaryAnnouncer } from './useBoundaryAnnouncer'
import { type ActiveWarning, isActiveWarning } from './warningText'

/** Runs the receiver as often as needed, announces each escalation, and returns the warning of the last reading. */
export function useBoundaryWarning(): ActiveWarning | null {
  const { locationStore } = useAppServices()
  const isForeground = useIsForeground()
  const announcer = useBoundaryAnnouncer()
  const announceWarning = useEffectEvent(announcer.announceWarning)
  const announceLostReading = useEffectEvent(announcer.announceLostReading)
  const [status, setStatus] = useState<BoundaryStatus | null>(null)
  const warning = isActiveWarning(status) ? status : null

  // A subscription receives every reading, whereas batched renders can skip the one that escalates.
  useEffect(() => {
    let latestStatus: BoundaryStatus | null = null

    return locationStore.subscribe(({ reading }, previousState) => {
      if (!reading || reading === previousState.reading || isReadingLost(reading, Date.now())) return

      latestStatus = calculateBoundaryStatus(latestStatus, reading)
      setStatus(latestStatus)
      if (isActiveWarning(latestStatus) && latestStatus.isEscalation) announceWarning(latestStatus)
    })
  }, [locationStore])

  // The timeout restarts on foreground, because the receiver was off in the background.
  useEffect(() => {
    if (!warning || !isForeground) return undefined

    const timeout = setTimeout(() => announceLostReading(), READING_LIFETIME_MS)

    return () => clearTimeout(timeout)
  }, [warning, isForeground])

  useLocationReceiver(isReadingDue(status, useCurrentTime()))

  return warning
}
