import fc from 'fast-check'

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 2000 }
export const LONG_TEXT_OPTIONS = { seed: 2027, numRuns: 30, examples: [[`${'1'.repeat(500_000)}x`]] }

const ZERO_DIGITS = ['0', '०', '০', '੦', '૦', '୦', '௦', '౦', '೦', '൦']

/** Generates a function that rewrites a number's text with another script, decimal separator and padding. */
export const localizerArbitrary = fc
  .tuple(fc.constantFrom(...ZERO_DIGITS), fc.constantFrom('.', ','), fc.constantFrom('', ' ', '\u00a0', '\n'))
  .map(([zeroDigit, separator, padding]) => text => {
    const convertDigit = digit => String.fromCharCode(zeroDigit.charCodeAt(0) + Number(digit))

    return padding + text.replace('.', separator).replace(/\d/g, convertDigit) + padding
  })

const tokenArbitrary = fc.oneof(
  fc.nat(200).map(String),
  fc.constantFrom('.', ',', ' ', '-', '+', '°', "'", '"', ':', 'N', 'S', 'E', 'W', 'e', '९'),
  fc.constantFrom('\0', '\ud800', 'NaN', 'Infinity', '0x', '9'.repeat(400))
)

/** Generates arbitrary Unicode text, and sequences of the tokens that the parsers treat specially. */
export const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: tokenArbitrary, maxLength: 6 }))

/**
 * Generates 500,000 characters that become invalid only at the end. A pattern that backtracks quadratically needs
 * minutes for them, which exceeds the test timeout.
 */
export const longInvalidTextArbitrary = fc
  .tuple(fc.constantFrom('', '1', '1.', '1 1 '), fc.constantFrom('1', ' ', '1 ', ',11', ',111', '°'))
  .map(([prefix, unit]) => `${prefix.padEnd(500_000, unit)}x`)
