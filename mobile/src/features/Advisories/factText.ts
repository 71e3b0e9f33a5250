const NO_BREAK_SPACE = '\u00A0'
// A longer fact can be wider than the screen at a large font scale.
const MAX_UNBROKEN_LENGTH = 18

/** Joins facts with " · ". A line breaks between facts, and not between a value and its unit. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts
    .flatMap(fact => fact || [])
    .map(fact => (fact.length <= MAX_UNBROKEN_LENGTH ? fact.replaceAll(' ', NO_BREAK_SPACE) : fact))
    .join(`${NO_BREAK_SPACE}· `)
}
