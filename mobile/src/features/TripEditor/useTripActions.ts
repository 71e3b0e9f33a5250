import type { Trip } from '@chakara/domain/records/trip'
import { cancelTrip, endTrip, startTrip } from '@chakara/domain/trips/transitions'
import type { TripFormOutput } from '@chakara/domain/trips/tripForm'
import { prefetchTripData } from '@features/Offline/prefetchTripData'
import { isSaveRedundant } from '@features/RecordKeeping/redundantSave'
import { useTripConfirmations } from '@features/RecordKeeping/useTripConfirmations'
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation'
import { useSession } from '@hooks/useSession'
import { playSaveHaptic } from '@infrastructure/haptics'
import { type Href, useRouter } from 'expo-router'
import { useState } from 'react'
import { useFormState } from 'react-hook-form'

import type { TripForm } from './useTripForm'

export type TripActions = Record<'onSave' | 'onStart' | 'onEnd' | 'onCancel' | 'onDelete' | 'onRepeat', () => void> & {
  /** True after an action failed to write to the phone's storage. */
  hasWriteFailed: boolean
}

/**
 * Each action reads the stored trip when it writes, because a sync can change the status while a dialog is open.
 * `onEnd` and `onCancel` change only the status, and leave the form open with its edits.
 */
export function useTripActions(trip: Trip, { control, handleSubmit }: TripForm): TripActions {
  const router = useRouter()
  const session = useSession()
  const { syncEngine } = session
  const confirmations = useTripConfirmations()
  const { isDirty } = useFormState({ control })
  const { allowLeaving } = useDiscardConfirmation(isDirty)
  const [hasWriteFailed, setHasWriteFailed] = useState(false)

  function getLatestTrip(): Trip {
    return syncEngine.getRecord('trips', trip.id) ?? trip
  }

  function listActiveTrips(): Trip[] {
    return syncEngine.listRecords('trips').filter(({ id, status }) => status === 'active' && id !== trip.id)
  }

  function writeTrip(newTrip: Trip): void {
    syncEngine.saveRecord('trips', trip.id, newTrip)
    playSaveHaptic()
    void prefetchTripData(session, newTrip)
  }

  function closeEditor(destination: Href): void {
    allowLeaving()
    router.dismissTo(destination)
  }

  function writeFields(fields: TripFormOutput): void {
    if (!isSaveRedundant(syncEngine, 'trips', trip.id, isDirty)) writeTrip({ ...getLatestTrip(), ...fields })
  }

  function saveFields(fields: TripFormOutput): void {
    writeFields(fields)
    closeEditor(trip.status === 'active' ? `/active-trip/${trip.id}` : '/trips')
  }

  function repeatWithFields(fields: TripFormOutput): void {
    writeFields(fields)
    allowLeaving()
    router.replace({ pathname: '/trip/new', params: { repeatId: trip.id } })
  }

  async function startWithFields(fields: TripFormOutput): Promise<void> {
    const [activeTrip] = listActiveTrips()
    if (activeTrip && !(await confirmations.confirmReplacement(activeTrip))) return
    if (getLatestTrip().status !== 'planned') return

    for (const otherTrip of listActiveTrips())
      syncEngine.saveRecord('trips', otherTrip.id, endTrip(otherTrip, Date.now()))
    writeTrip(startTrip({ ...getLatestTrip(), ...fields }, Date.now()))
    closeEditor(`/active-trip/${trip.id}`)
  }

  async function endLatestTrip(): Promise<void> {
    const isConfirmed = await confirmations.confirmEnd()
    if (isConfirmed && getLatestTrip().status === 'active') writeTrip(endTrip(getLatestTrip(), Date.now()))
  }

  async function cancelLatestTrip(): Promise<void> {
    const isConfirmed = await confirmations.confirmCancellation()
    if (isConfirmed && getLatestTrip().status === 'planned') writeTrip(cancelTrip(getLatestTrip()))
  }

  async function deleteTrip(): Promise<void> {
    if (!(await confirmations.confirmDeletion(trip))) return

    syncEngine.deleteRecord('trips', trip.id)
    closeEditor('/trips')
  }

  function runAction(action: () => Promise<unknown>): void {
    setHasWriteFailed(false)
    action().catch(() => setHasWriteFailed(true))
  }

  return {
    hasWriteFailed,
    onSave: () => runAction(handleSubmit(saveFields)),
    onStart: () => runAction(handleSubmit(startWithFields)),
    onEnd: () => runAction(endLatestTrip),
    onCancel: () => runAction(cancelLatestTrip),
    onDelete: () => runAction(deleteTrip),
    onRepeat: () => runAction(handleSubmit(repeatWithFields))
  }
}
