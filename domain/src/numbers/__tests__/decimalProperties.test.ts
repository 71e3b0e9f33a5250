import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { parseDecimal } from '../decimalParsing'
import {
  localizerArbitrary,
  LONG_TEXT_OPTIONS,
  longInvalidTextArbitrary,
  PROPERTY_OPTIONS,
  textArbitrary
} from './arbitraries'

describe('parseDecimal', () => {
  it('reads a number with up to 2 decimals in every script and with either separator', () => {
    const property = fc.property(fc.integer(), localizerArbitrary, (hundredths, localize) => {
      expect(parseDecimal(localize(String(hundredths / 100)))).toEqual({ value: hundredths / 100 })
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it.each(['en-IN', 'en-US'])('reads the digit groups of %s from 1,000,000', locale => {
    const { format } = new Intl.NumberFormat(locale)
    const property = fc.property(fc.integer({ min: 10_000_000 }), tenths => {
      expect(parseDecimal(format(tenths / 10))).toEqual({ value: tenths / 10 })
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('rejects every number from 1,000 to 999,999 as ambiguous', () => {
    const property = fc.property(fc.integer({ min: 1000, max: 999_999 }), value => {
      expect(parseDecimal(value.toLocaleString('en-US'))).toEqual({ error: 'ambiguous_comma' })
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns either a finite value or an error for any text', () => {
    const property = fc.property(textArbitrary, text => {
      const { value, error } = parseDecimal(text)

      expect(Number.isFinite(value)).toBe(error === undefined)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('rejects long text without quadratic backtracking', () => {
    const property = fc.property(longInvalidTextArbitrary, text => {
      expect(parseDecimal(text)).toEqual({ error: 'not_a_number' })
    })

    fc.assert(property, LONG_TEXT_OPTIONS)
  })
})
