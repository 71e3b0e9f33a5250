export type ParseResult<ErrorCode extends string> =
  { value: number; error?: never } | { value?: never; error: ErrorCode }

export type DecimalErrorCode = 'empty' | 'ambiguous_comma' | 'not_a_number'

// Unicode assigns the digits 0 to 9 of each Indian script to code points that end in hexadecimal 6 to F.
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g

export function convertToLatinDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, digit => String((digit.charCodeAt(0) % 16) - 6))
}

const DECIMAL_PATTERN = /^[-+]?(\d+(\.\d*)?|\.\d+)$/
const AMBIGUOUS_COMMA_PATTERN = /^[-+]?[1-9]\d{0,2},\d{3}$/
const GROUPED_DIGITS_PATTERN = /^[-+]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/

/**
 * Parses a typed number. A comma is a decimal separator ("12,5") or a group separator ("1,25,000").
 * Text in which it can be either ("1,250") returns `ambiguous_comma`.
 */
export function parseDecimal(input: string): ParseResult<DecimalErrorCode> {
  const text = convertToLatinDigits(input).trim().replace('−', '-')
  if (text === '') return { error: 'empty' }
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) return { error: 'ambiguous_comma' }

  const decimalText = GROUPED_DIGITS_PATTERN.test(text) ? text.replaceAll(',', '') : text.replace(',', '.')
  const value = Number(decimalText)

  return DECIMAL_PATTERN.test(decimalText) && Number.isFinite(value) ? { value } : { error: 'not_a_number' }
}
