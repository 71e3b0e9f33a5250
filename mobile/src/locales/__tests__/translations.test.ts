import { LANGUAGE_CODES } from '@chakara/domain/account/languages'

import { LANGUAGES } from '../languages'

const PLACEHOLDER_PATTERN = /{{\w+}}/g

function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  )
}

function mapTexts(language, transformText) {
  const entries = listEntries(LANGUAGES[language].loadTranslations())

  return Object.fromEntries(entries.map(([key, text]) => [key, transformText(text)]))
}

function listKeysWhere(language, predicate) {
  return listEntries(LANGUAGES[language].loadTranslations()).flatMap(([key, text]) => (predicate(text) ? key : []))
}

describe.each(LANGUAGE_CODES.filter(language => language !== 'en'))('language %s', language => {
  it('has every English key with the same placeholders', () => {
    const listPlaceholders = text => new Set(text.match(PLACEHOLDER_PATTERN))

    expect(mapTexts(language, listPlaceholders)).toEqual(mapTexts('en', listPlaceholders))
  })

  it('leaves only species names empty', () => {
    const emptyKeys = listKeysWhere(language, text => text === '')

    expect(emptyKeys.filter(key => !key.startsWith('species.'))).toEqual([])
  })

  it('uses Latin digits, as GPS units do', () => {
    expect(listKeysWhere(language, text => /(?![0-9])\p{Nd}/u.test(text))).toEqual([])
  })
})
