import { decimalTextSchema } from '@chakara/domain/numbers/decimalTextSchema'
import { type Vessel, vesselInputSchema } from '@chakara/domain/records/vessel'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

const { lengthM, engineHp, crewCount } = vesselInputSchema.shape

const vesselFormSchema = vesselInputSchema.extend({
  lengthM: decimalTextSchema.pipe(lengthM),
  engineHp: decimalTextSchema.pipe(engineHp),
  crewCount: decimalTextSchema.pipe(crewCount)
})

export type VesselForm = UseFormReturn<z.input<typeof vesselFormSchema>, unknown, z.output<typeof vesselFormSchema>>

/** Whenever `vessel` changes, the fields that the user has not edited take its new values. */
export function useVesselForm(vessel: Vessel | null): VesselForm {
  return useForm({
    resolver: zodResolver(vesselFormSchema),
    resetOptions: { keepDirtyValues: true },
    values: {
      name: vessel?.name ?? '',
      registrationNo: vessel?.registrationNo ?? '',
      lengthM: String(vessel?.lengthM ?? ''),
      engineHp: String(vessel?.engineHp ?? ''),
      gearType: vessel?.gearType ?? 'gillnet',
      crewCount: String(vessel?.crewCount ?? '')
    }
  })
}
