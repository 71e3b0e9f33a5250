import '@testSupport/hermesBuiltIns'

import path from 'node:path'

import { createI18n } from '@locales/i18n'
import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { renderStoredApp, STORED_IDS } from '@testSupport/storedData'

import { listRouteUrls } from '../../../e2e/support/routeUrls'

const URLS = listRouteUrls(path.join(__dirname, '../app/(main)'), STORED_IDS)

/** These screens show no record, and their users paste text. */
const PASTE_URL_PATTERN = /^\/(editor|settings\/support)/

const MIN_SENTENCE_LENGTH = 25

function listHostElements(isMatch) {
  return screen.UNSAFE_root.findAll(element => typeof element.type === 'string' && isMatch(element))
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {}
}

function getHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : getHostParent(parent)
}

function getText(element) {
  return element.children.map(child => (typeof child === 'string' ? child : getText(child))).join('')
}

/** Unlike CSS, Yoga does not shrink an element by default, so its text takes the whole row and displaces its siblings. */
function overflowsRow(element) {
  if (getText(element).length < MIN_SENTENCE_LENGTH || element === screen.root) return false
  const { flexDirection, flexWrap } = getStyle(getHostParent(element))
  const { flex, flexShrink, width, maxWidth, position } = getStyle(element)

  return flexDirection === 'row' && !flexWrap && !(flex || flexShrink || width || maxWidth || position)
}

describe.each(URLS)('the route %s', url => {
  beforeEach(() => renderStoredApp(url))

  it('opens without the built-ins that Hermes lacks', () => {
    expect(screen.queryByText('Something went wrong')).toBeNull()
    expect(screen).toHavePathname(url)
  })

  it('names every control for screen readers', () => {
    const controls = screen.getAllByRole(/button|checkbox|radio|switch|tab/)

    expect(controls.filter(control => !control.props.accessibilityLabel && !getText(control))).toHaveLength(0)
  })

  it('has no sentence that overflows its row', () => {
    expect(listHostElements(overflowsRow).map(getText)).toEqual([])
  })
})

describe('the Copy and Share menu', () => {
  it.each(URLS.filter(url => !PASTE_URL_PATTERN.test(url)))('is not offered on %s', async url => {
    await renderStoredApp(url)
    const elements = listHostElements(({ type, props }) => type === 'TextInput' && !props.contextMenuHidden)

    expect(elements.map(element => element.props['aria-label'])).toEqual([])
  })
})

describe('without Intl.PluralRules', () => {
  it.each([
    [1, '1 day ago'],
    [2, '2 days ago']
  ])('a count of %i reads "%s"', (count, expected) => {
    expect(createI18n().t('time.age.days', { count })).toBe(expected)
  })
})
