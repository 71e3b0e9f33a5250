import type { Trip } from '@chakara/domain/records/trip'
import {
  buildTripFormValues,
  mergeTripFormValues,
  type TripFormOutput,
  tripFormSchema,
  type TripFormValues
} from '@chakara/domain/trips/tripForm'
import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useRef } from 'react'
import { type Control, useForm, type UseFormReturn } from 'react-hook-form'

export type TripForm = UseFormReturn<TripFormValues, unknown, TripFormOutput>
export type TripControl = Control<TripFormValues, unknown, TripFormOutput>

/** Whenever `trip` changes, the fields that the user has not edited take its new values. */
export function useTripForm(trip: Trip): TripForm {
  const form = useForm({ resolver: zodResolver(tripFormSchema), defaultValues: buildTripFormValues(trip) })
  const { getValues, reset, resetDefaultValues } = form
  const baseTrip = useRef(trip)

  useEffect(() => {
    if (baseTrip.current === trip) return

    const values = mergeTripFormValues(buildTripFormValues(baseTrip.current), getValues(), trip)
    baseTrip.current = trip
    reset(values)
    resetDefaultValues(buildTripFormValues(trip))
  }, [trip, getValues, reset, resetDefaultValues])

  return form
}
