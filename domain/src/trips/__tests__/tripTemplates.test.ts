import { describe, expect, it } from 'vitest'

import { buildTrip } from '../../records/__tests__/builders'
import { tripInputSchema } from '../../records/trip'
import { toIstCalendar } from '../../time/ist'
import { buildBlankTemplate, buildRepeatTemplate, buildZoneTemplate, findDefaultVesselId } from '../tripTemplates'
import { buildLine } from './geometryBuilders'

const MUNAMBAM = { name: 'Munambam', lat: 10.182, lon: 76.172 }
const ZONE = {
  title: 'Off Munambam',
  geometry: buildLine([75.9, 10.1], [75.9, 10.3]),
  validFrom: '2027-01-07T16:00+05:30',
  validTo: '2027-01-09T23:59+05:30'
}

const parseIstTime = text => Date.parse(`${text}+05:30`)
const formatPeriod = ({ plannedStart, plannedEnd }) =>
  [plannedStart, plannedEnd].map(time => toIstCalendar(time).format('D MMM HH:mm')).join(' to ')

describe('buildBlankTemplate', () => {
  it.each([
    ['2027-01-08T03:10', '8 Jan 04:00 to 8 Jan 13:00'],
    ['2027-01-08T09:30', '9 Jan 04:00 to 9 Jan 13:00']
  ])('at %s plans %s', (currentTime, expected) => {
    expect(formatPeriod(buildBlankTemplate('Trip', parseIstTime(currentTime)))).toBe(expected)
  })
})

describe('buildZoneTemplate', () => {
  it('leads from the landing centre to the nearest point of the zone and back', () => {
    expect(buildZoneTemplate(ZONE, MUNAMBAM, parseIstTime('2027-01-08T09:10')).waypoints).toEqual([
      { lat: 10.182, lon: 76.172, label: 'Munambam' },
      { lat: expect.closeTo(10.182), lon: 75.9, label: 'Off Munambam' },
      { lat: 10.182, lon: 76.172, label: 'Munambam' }
    ])
  })

  it('leaves the next morning, with time for 60 km and 4 hours of fishing', () => {
    const template = buildZoneTemplate(ZONE, MUNAMBAM, parseIstTime('2027-01-08T09:10'))

    expect(formatPeriod(template)).toBe('9 Jan 04:00 to 9 Jan 13:00')
  })

  it('leaves on the next half hour when the zone expires before the next morning', () => {
    const template = buildZoneTemplate(ZONE, MUNAMBAM, parseIstTime('2027-01-09T09:10'))

    expect(formatPeriod(template)).toBe('9 Jan 09:30 to 9 Jan 18:30')
  })

  it('waits for an upcoming zone', () => {
    const template = buildZoneTemplate(ZONE, MUNAMBAM, parseIstTime('2027-01-05T09:10'))

    expect(formatPeriod(template)).toBe('8 Jan 04:00 to 8 Jan 13:00')
  })

  it('shortens a long title to a valid name and label', () => {
    const template = buildZoneTemplate({ ...ZONE, title: `a${'🐟'.repeat(59)}` }, MUNAMBAM, 0)

    expect(tripInputSchema.safeParse({ ...template, status: 'planned' }).error).toBeUndefined()
  })
})

describe('buildRepeatTemplate', () => {
  it('keeps the time of day and the duration', () => {
    const trip = buildTrip({ plannedStart: '2026-11-02T17:15+05:30', plannedEnd: '2026-11-04T06:00+05:30' })

    expect(formatPeriod(buildRepeatTemplate(trip, parseIstTime('2027-01-08T09:30')))).toBe(
      '8 Jan 17:15 to 10 Jan 06:00'
    )
  })
})

describe('findDefaultVesselId', () => {
  const vessels = [{ id: 'first' }, { id: 'second' }]

  it('returns the only vessel', () => {
    expect(findDefaultVesselId([{ id: 'first' }], [])).toBe('first')
  })

  it('returns the most recently used vessel that still exists', () => {
    const trips = [
      { vesselId: 'first', plannedStart: '2027-01-01' },
      { vesselId: 'second', plannedStart: '2027-01-02' },
      { vesselId: 'deleted', plannedStart: '2027-01-03' }
    ]

    expect(findDefaultVesselId(vessels, trips)).toBe('second')
  })

  it('returns null for several unused vessels', () => {
    expect(findDefaultVesselId(vessels, [])).toBeNull()
  })
})
