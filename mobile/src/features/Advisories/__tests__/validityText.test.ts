import { createI18n } from '@locales/i18n'

import { formatValidity } from '../validityText'

const { t } = createI18n()
const FRIDAY_MORNING = Date.parse('2027-01-08T09:30+05:30')

describe('formatValidity on Friday 8 January at 09:30 IST', () => {
  it.each([
    ['2027-01-08T23:59+05:30', 'until 23:59'],
    ['2027-01-09T00:30+05:30', 'until Sat 00:30'],
    ['2027-01-14T23:30+05:30', 'until Thu 23:30'],
    ['2027-01-15T23:30+05:30', 'until 15 Jan, 23:30'],
    ['2027-01-08T06:00+05:30', 'Ended 06:00'],
    ['2027-01-07T23:59+05:30', 'Ended yesterday'],
    ['2027-01-06T23:59+05:30', 'Ended 6 Jan, 23:59']
  ])('formats validTo %s as "%s"', (validTo, expected) => {
    expect(formatValidity(t, { validFrom: '2027-01-01T00:00+05:30', validTo }, FRIDAY_MORNING)).toBe(expected)
  })

  it('formats validFrom for an upcoming advisory', () => {
    const advisory = { validFrom: '2027-01-09T06:00+05:30', validTo: '2027-01-10T06:00+05:30' }

    expect(formatValidity(t, advisory, FRIDAY_MORNING)).toBe('Starts Sat 06:00')
  })
})
