import { describe, expect, it } from 'vitest'

import { timestampSchema } from '../primitives'

describe('timestampSchema', () => {
  it('converts an offset to UTC with milliseconds', () => {
    expect(timestampSchema.parse('2027-01-08T09:30:00+05:30')).toBe('2027-01-08T04:00:00.000Z')
  })

  it.each(['1970-01-01T00:00:00+05:30', '2199-12-31T23:59:59-05:30', '9999-12-31T23:59:59-05:30'])(
    'rejects %s, whose UTC year is out of range',
    text => {
      expect(timestampSchema.safeParse(text).error?.issues).toMatchObject([
        { message: 'year must be from 1970 to 2199' }
      ])
    }
  )
})
