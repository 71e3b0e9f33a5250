import { TYPEFACES } from '@constants/typefaces'
import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { describeOnPlatform } from '@testSupport/platforms'
import { renderComponent } from '@testSupport/renderComponent'

import { AppText } from '../Elements/AppText'
import { Figure } from '../Elements/Figure'

function getLineHeight(text) {
  return StyleSheet.flatten(screen.getByText(text).props.style).lineHeight
}

describe('AppText', () => {
  it('gives the nested unit of a figure no line height', () => {
    renderComponent(<Figure measurement={{ value: '24', unit: 'km/h' }} />)

    expect(getLineHeight('km/h')).toBeUndefined()
  })

  it('keeps a middle dot apart from the next number in Hindi', () => {
    renderComponent(<AppText>120° · 14.2</AppText>, { typeface: TYPEFACES.hi })

    expect(screen.getByText(/14\.2/).children).toEqual(['120° ·\u00A0 14.2'])
  })

  it('passes aria-live as the native property', () => {
    renderComponent(<AppText aria-live="assertive">Turn back</AppText>)

    expect(screen.getByText('Turn back')).toHaveProp('accessibilityLiveRegion', 'assertive')
  })
})

describeOnPlatform('android', 'AppText on Android', () => {
  it.each([
    ['body', 34, 48],
    ['figure', 52.8, 58]
  ])('at a font scale of 2 gives %s text the size %d and the line height %d', (variant, fontSize, lineHeight) => {
    renderComponent(<AppText variant={variant}>24</AppText>, { fontScale: 2 })

    expect(screen.getByText('24')).toHaveStyle({ fontSize, lineHeight })
  })

  it('is not scaled a second time by the system', () => {
    renderComponent(<AppText>24</AppText>, { fontScale: 2 })

    expect(screen.getByText('24')).toHaveProp('allowFontScaling', false)
  })

  it('keeps its size when allowFontScaling is false', () => {
    renderComponent(<AppText allowFontScaling={false}>24</AppText>, { fontScale: 2 })

    expect(screen.getByText('24')).toHaveStyle({ fontSize: 17, lineHeight: 24 })
  })

  // The font's ascent is 1.013 em and its descent 0.693 em, so marks at 0.9 em need a line of 1.48 em.
  it('leaves room for the marks above a Hindi title', () => {
    renderComponent(<AppText variant="title">सेटिंग</AppText>, { typeface: TYPEFACES.hi })

    expect(getLineHeight('सेटिंग')).toBeGreaterThan(1.48 * 28)
  })
})

describeOnPlatform('ios', 'AppText on iOS', () => {
  it('leaves the font scale, up to the limit of its variant, to the system', () => {
    renderComponent(<AppText variant="figure">24</AppText>, { fontScale: 2 })

    expect(screen.getByText('24')).toHaveStyle({ fontSize: 44, lineHeight: 48 })
    expect(screen.getByText('24').props).toMatchObject({ allowFontScaling: true, maxFontSizeMultiplier: 1.2 })
  })

  it("uses the font's own line height for an Indian script", () => {
    renderComponent(<AppText variant="figure">24</AppText>, { typeface: TYPEFACES.hi })

    expect(getLineHeight('24')).toBeUndefined()
  })
})
