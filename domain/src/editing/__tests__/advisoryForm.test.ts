import { describe, expect, it } from 'vitest'

import { advisoryFormSchema, createEmptyFormValues } from '../advisoryForm'

const emptyValues = createEmptyFormValues('pfz', 'kerala', Date.parse('2027-01-08T01:30:45+05:30'))
const values = {
  ...emptyValues,
  geometry: { type: 'Point', coordinates: [75.9, 10.1] },
  title: 'Off Munambam',
  initialTitle: 'Off Munambam',
  landingCentreName: 'Munambam',
  sourceAgency: 'INCOIS',
  depthM: '32',
  currentSpeedKn: '0,6',
  currentDirDeg: '0',
  bloomSeverity: 'high',
  reason: 'fishing_ban'
}

describe('createEmptyFormValues', () => {
  it('is valid until the end of the next IST day', () => {
    expect(emptyValues).toMatchObject({ validFrom: '2027-01-07T20:00:00.000Z', validTo: '2027-01-09T18:29:59.999Z' })
  })
})

describe('advisoryFormSchema', () => {
  const clearedFields = { depthM: null, currentSpeedKn: null, currentDirDeg: null, bloomSeverity: null, reason: null }

  it.each([
    ['pfz', { depthM: 32 }],
    ['bloom', { bloomSeverity: 'high' }],
    ['current', { currentSpeedKn: 0.6, currentDirDeg: 0 }],
    ['no_pfz', { reason: 'fishing_ban' }],
    ['tide_note', {}],
    ['warning', {}]
  ])('outputs only the fields of the type %s', (type, expectedFields) => {
    expect(advisoryFormSchema.parse({ ...values, type })).toMatchObject({ ...clearedFields, ...expectedFields })
  })

  it('ignores invalid text in a field of another type', () => {
    expect(advisoryFormSchema.safeParse({ ...values, type: 'bloom', depthM: 'deep' }).success).toBe(true)
  })

  it('keeps landingCentreName while the title is unchanged', () => {
    expect(advisoryFormSchema.parse(values).landingCentreName).toBe('Munambam')
  })

  it('clears landingCentreName when the title is edited', () => {
    expect(advisoryFormSchema.parse({ ...values, title: 'Tuna line' }).landingCentreName).toBeNull()
  })

  it('reports every invalid field at once', () => {
    const { error } = advisoryFormSchema.safeParse({ ...emptyValues, depthM: '0', validTo: '2027-01-01T00:00:00Z' })

    expect(error.issues.map(issue => issue.path[0])).toEqual(['title', 'sourceAgency', 'depthM', 'validTo', 'geometry'])
  })
})
