import { describe, expect, it } from 'vitest'

import { formatLatitude, formatLongitude } from '../positionFormat'
import { parseLatitude, parseLongitude } from '../positionParsing'

describe('formatLatitude', () => {
  it('carries rounded minutes into the degrees', () => {
    expect(formatLatitude(9.9999999)).toBe('10° 00.000′ N')
  })

  it('formats a negative latitude as south', () => {
    expect(formatLatitude(-0.5)).toBe('00° 30.000′ S')
  })
})

describe('formatLongitude', () => {
  it('pads the degrees to three digits', () => {
    expect(formatLongitude(79.3)).toBe('079° 18.000′ E')
  })
})

describe('parseLatitude', () => {
  it.each(['9.2833', '9,2833', "9°17'N", 'N 9 17', '9 17 0 n', '9° 17′ 00″ N', '09-17.0N', '9 17 north', '९ १७'])(
    'reads %j as 9.2833',
    text => {
      expect(parseLatitude(text).value).toBeCloseTo(9.2833, 4)
    }
  )

  it('applies the sign to the minutes', () => {
    expect(parseLatitude('-0 30')).toEqual({ value: -0.5 })
  })

  it('keeps the typed minutes through repeated saves', () => {
    const firstValue = parseLatitude('09 17.000 N').value
    const secondValue = parseLatitude(formatLatitude(firstValue)).value

    expect([firstValue, secondValue]).toEqual([9.283333, 9.283333])
    expect(formatLatitude(secondValue)).toBe('09° 17.000′ N')
  })

  it.each([
    [' ', 'empty'],
    ['9 75 N', 'minutes_out_of_range'],
    ['91', 'out_of_range'],
    ['79 18 E', 'wrong_hemisphere'],
    ['9.5 17', 'unreadable'],
    ['-9 17 N', 'unreadable'],
    ['Kochi', 'unreadable']
  ])('rejects %j with %s', (text, expectedError) => {
    expect(parseLatitude(text)).toEqual({ error: expectedError })
  })
})

describe('parseLongitude', () => {
  it('reads degrees with a leading zero', () => {
    expect(parseLongitude('079 18.000 E')).toEqual({ value: 79.3 })
  })
})
