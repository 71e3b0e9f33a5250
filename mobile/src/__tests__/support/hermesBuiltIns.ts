// Importing this module first removes the built-ins that Node has and Hermes may lack, for that test file only.
const MISSING_BUILT_INS = [
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Promise, ['withResolvers']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [globalThis, ['crypto', 'FinalizationRegistry']]
]

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names) delete owner[name]
}
