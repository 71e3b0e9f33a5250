import { NO_BREAK_SPACE } from '@locales/measurementFormat'

// A longer fact can be wider than the screen at a large font scale.
const MAX_UNBROKEN_LENGTH = 15

/** Joins facts with " · ". A short fact with a number, such as "until Thu 23:59", stays on one line. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts
    .flatMap(fact => fact || [])
    .map(fact => (fact.length <= MAX_UNBROKEN_LENGTH && /\d/.test(fact) ? fact.replaceAll(' ', NO_BREAK_SPACE) : fact))
    .join(`${NO_BREAK_SPACE}· `)
}
