import { roundToDecimals } from '../numbers/rounding'

/** Rounds to grams, which removes the floating-point error of the sum. */
export function sumWeightKg(catches: readonly { weightKg: number }[]): number {
  const totalKg = catches.reduce((sumKg, { weightKg }) => sumKg + weightKg, 0)

  return roundToDecimals(totalKg, 3)
}
