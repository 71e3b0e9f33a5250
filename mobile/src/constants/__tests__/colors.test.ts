import { DAY_COLORS, NIGHT_COLORS, TONES } from '../colors'

const TONE_PAIRS = Object.values(TONES).flatMap(({ foreground, background }) => [
  [foreground, background],
  [foreground, 'surface'],
  [foreground, 'canvas'],
  ['text', background],
  ['textMuted', background],
  // The action of a notice.
  ['primary', background]
])

const TEXT_PAIRS = [
  ...TONE_PAIRS,
  ['text', 'surface'],
  ['text', 'canvas'],
  ['text', 'selectedSegment'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBrand', 'brand'],
  ['onBrand', 'brandRaised'],
  ['onBrandMuted', 'brand'],
  ['onBrandMuted', 'brandRaised'],
  ['dangerOnBrand', 'brand'],
  ['brand', 'cautionFill'],
  ['chartLabel', 'chartLand'],
  ['chartLabel', 'chartShelf']
]

/** The relative luminance of "#RRGGBB", as WCAG 2.2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance)

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe('the palette', () => {
  it.each([
    ['day', DAY_COLORS],
    ['night', NIGHT_COLORS]
  ])('has a text contrast of at least 4.5 by %s', (_theme, colors) => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5
    )

    expect(failingPairs).toEqual([])
  })
})
