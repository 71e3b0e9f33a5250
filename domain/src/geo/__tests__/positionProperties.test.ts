import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  localizerArbitrary,
  LONG_TEXT_OPTIONS,
  longInvalidTextArbitrary,
  PROPERTY_OPTIONS,
  textArbitrary
} from '../../numbers/__tests__/arbitraries'
import { formatLatitude, formatLongitude } from '../positionFormat'
import { parseLatitude, parseLongitude } from '../positionParsing'

/** Generates decimal degrees, degrees and decimal minutes, or degrees, minutes and decimal seconds. */
function createComponentsArbitrary(maxDegrees) {
  const degrees = fc.nat(maxDegrees - 1)
  const decimalBelow60 = fc.nat(59_999).map(thousandths => thousandths / 1000)

  return fc.oneof(
    fc.tuple(fc.nat(maxDegrees * 10_000).map(tenThousandths => tenThousandths / 10_000)),
    fc.tuple(degrees, decimalBelow60),
    fc.tuple(degrees, fc.nat(59), decimalBelow60)
  )
}

const joinerArbitrary = fc.oneof(
  fc.constantFrom(' ', '  ', ':', '-').map(separator => components => components.join(separator)),
  fc.tuple(fc.constantFrom('°′″', `°'"`, 'º’”', ['˚', "'", "''"]), fc.constantFrom('', ' ')).map(
    ([unitMarks, separator]) =>
      components =>
        components.map((value, index) => value + unitMarks[index]).join(separator)
  )
)

const hemisphereWriterArbitrary = fc.constantFrom(
  (text, hemisphere) => `${text} ${hemisphere.name}`,
  (text, hemisphere) => `${text}${hemisphere.name[0]}`,
  (text, hemisphere) => `${text} ${hemisphere.name[0].toLowerCase()}`,
  (text, hemisphere) => `${hemisphere.name[0]} ${text}`,
  (text, hemisphere) => (hemisphere.sign < 0 ? `-${text}` : text),
  (text, hemisphere) => (hemisphere.sign < 0 ? `−${text}` : `+${text}`)
)

describe.each([
  { name: 'parseLatitude', parse: parseLatitude, format: formatLatitude, maxDegrees: 90, names: ['North', 'South'] },
  { name: 'parseLongitude', parse: parseLongitude, format: formatLongitude, maxDegrees: 180, names: ['East', 'West'] }
])('$name', ({ parse, format, maxDegrees, names }) => {
  it('reads an angle in every spelling to 6 decimals', () => {
    const spellingArbitrary = fc.record({
      components: createComponentsArbitrary(maxDegrees),
      hemisphere: fc.constantFrom({ name: names[0], sign: 1 }, { name: names[1], sign: -1 }),
      joinComponents: joinerArbitrary,
      addHemisphere: hemisphereWriterArbitrary,
      localize: localizerArbitrary
    })
    const property = fc.property(spellingArbitrary, spelling => {
      const { components, hemisphere, joinComponents, addHemisphere, localize } = spelling
      const [degrees, minutes = 0, seconds = 0] = components
      const expectedValue = hemisphere.sign * (degrees + minutes / 60 + seconds / 3600)

      const { value } = parse(localize(addHemisphere(joinComponents(components), hemisphere)))

      expect(Math.abs(value - expectedValue)).toBeLessThan(0.000_001)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns a value that formats to the same text', () => {
    const maxMicrodegrees = maxDegrees * 1_000_000
    const property = fc.property(fc.integer({ min: -maxMicrodegrees, max: maxMicrodegrees }), microdegrees => {
      const text = format(microdegrees / 1_000_000)

      expect(format(parse(text).value)).toBe(text)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('returns either a value in range or an error for any text', () => {
    const property = fc.property(textArbitrary, text => {
      const { value, error } = parse(text)

      expect(Math.abs(value) <= maxDegrees).toBe(error === undefined)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('rejects long text without quadratic backtracking', () => {
    const property = fc.property(longInvalidTextArbitrary, text => {
      expect(parse(text)).toEqual({ error: 'unreadable' })
    })

    fc.assert(property, LONG_TEXT_OPTIONS)
  })
})
