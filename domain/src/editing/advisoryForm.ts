import { z } from 'zod'

import {
  type AdvisoryInput,
  advisoryInputSchema,
  type AdvisoryType,
  type BloomSeverity,
  type NoPfzReason
} from '../advisories/advisory'
import { decimalTextSchema } from '../numbers/decimalTextSchema'
import type { RegionId } from '../regions/regions'
import { DAY_MS, MINUTE_MS } from '../time/durations'
import { getIstDate, getIstDayEnd, toIsoString } from '../time/ist'

type NumberTexts = Record<'depthM' | 'currentSpeedKn' | 'currentDirDeg', string>

/** Holds the fields of every type, so that changing the type and changing it back loses no input. */
export type AdvisoryFormValues = Omit<AdvisoryInput, keyof NumberTexts> &
  NumberTexts & { bloomSeverity: BloomSeverity; reason: NoPfzReason; initialTitle: string }

export function toFormValues(advisory: AdvisoryInput): AdvisoryFormValues {
  return {
    ...advisory,
    initialTitle: advisory.title,
    depthM: String(advisory.depthM ?? ''),
    currentSpeedKn: String(advisory.currentSpeedKn ?? ''),
    currentDirDeg: String(advisory.currentDirDeg ?? ''),
    bloomSeverity: advisory.bloomSeverity ?? 'moderate',
    reason: advisory.reason ?? 'cloud_cover'
  }
}

/** The validity is from the current minute until the end of the next IST day. */
export function createEmptyFormValues(type: AdvisoryType, region: RegionId, currentTime: number): AdvisoryFormValues {
  return toFormValues({
    type,
    region,
    geometry: null,
    validFrom: toIsoString(currentTime - (currentTime % MINUTE_MS)),
    validTo: toIsoString(getIstDayEnd(getIstDate(currentTime + DAY_MS))),
    title: '',
    body: '',
    sourceAgency: '',
    depthM: null,
    currentSpeedKn: null,
    currentDirDeg: null,
    bloomSeverity: null,
    reason: null,
    landingCentreName: null
  })
}

function clearInapplicableFields(values: AdvisoryFormValues): NumberTexts & Record<string, unknown> {
  const { type } = values

  return {
    ...values,
    depthM: type === 'pfz' ? values.depthM : '',
    currentSpeedKn: type === 'current' ? values.currentSpeedKn : '',
    currentDirDeg: type === 'current' ? values.currentDirDeg : '',
    bloomSeverity: type === 'bloom' ? values.bloomSeverity : null,
    reason: type === 'no_pfz' ? values.reason : null,
    // While landingCentreName is set, the phone shows a generated title instead of `title`.
    landingCentreName: values.title.trim() === values.initialTitle ? values.landingCentreName : null
  }
}

const parsedFieldsSchema: z.ZodType<unknown, AdvisoryFormValues> = z
  .custom<AdvisoryFormValues>()
  .transform(clearInapplicableFields)
  .pipe(
    z.looseObject({ depthM: decimalTextSchema, currentSpeedKn: decimalTextSchema, currentDirDeg: decimalTextSchema })
  )

export const advisoryFormSchema = parsedFieldsSchema.pipe(advisoryInputSchema)
