/** Ends each phrase with a full stop, at which a voice pauses, and replaces "·", which a voice would read out. */
export function joinSentences(phrases: readonly string[]): string {
  return phrases.map(phrase => `${phrase.replaceAll(' · ', ', ').replace(/[.।]$/, '')}.`).join(' ')
}
