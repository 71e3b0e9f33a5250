import { describe, expect, it } from 'vitest'

import { parseDecimal } from '../decimalParsing'

describe('parseDecimal', () => {
  it.each(['12.5', '12,5', ' 12.5 ', '१२.५', '൧൨.൫'])('reads %j as 12.5', text => {
    expect(parseDecimal(text)).toEqual({ value: 12.5 })
  })

  it.each([
    ['1,25,000', 125_000],
    ['1,250.5', 1250.5],
    ['0,250', 0.25]
  ])('reads the unambiguous commas of %j', (text, expectedValue) => {
    expect(parseDecimal(text)).toEqual({ value: expectedValue })
  })

  it.each([
    ['1,250', 'ambiguous_comma'],
    ['', 'empty'],
    ['1e3', 'not_a_number'],
    ['1.2.3', 'not_a_number']
  ])('rejects %j with %s', (text, expectedError) => {
    expect(parseDecimal(text)).toEqual({ error: expectedError })
  })
})
