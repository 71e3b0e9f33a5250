import { describe, expect, it } from 'vitest'

import { listRemainingHours } from '../forecastHours'

const hourly = ['00:30', '01:30', '02:30'].map(timeOfDay => ({ timeOfDay, time: `2027-01-08T${timeOfDay}:00+05:30` }))

function listTimesAt(timeOfDay) {
  return listRemainingHours(hourly, Date.parse(`2027-01-08T${timeOfDay}:00+05:30`)).map(hour => hour.timeOfDay)
}

describe('listRemainingHours', () => {
  it('starts with the first row just after midnight', () => {
    expect(listTimesAt('00:05')).toEqual(['00:30', '01:30', '02:30'])
  })

  it('keeps a row until the end of its clock hour', () => {
    expect(listTimesAt('01:59')).toEqual(['01:30', '02:30'])
  })

  it('drops a row at the start of the next clock hour', () => {
    expect(listTimesAt('02:00')).toEqual(['02:30'])
  })

  it('returns no row after the last hour', () => {
    expect(listTimesAt('03:00')).toEqual([])
  })
})
