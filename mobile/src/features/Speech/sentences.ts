/** Ends each phrase with a full stop, at which a voice pauses, and replaces "·", which a voice would read out. */
export function joinSentences(phrases: (string | null | false)[]): string {
  return phrases
    .flatMap(phrase => phrase || [])
    .map(phrase => (/[.!?।]$/.test(phrase) ? phrase : `${phrase}.`))
    .join(' ')
    .replaceAll(/\s/g, ' ')
    .replaceAll(' · ', ', ')
}
