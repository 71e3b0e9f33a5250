import { describe, expect, it } from 'vitest'

import { calculateProfitInr, formatRupees } from '../profit'

describe('calculateProfitInr', () => {
  it.each([
    [16_500, 22_500, 6000],
    [-2500, 3500, 6000],
    [-6000, 0, 6000],
    [0.2, 0.3, 0.1],
    [null, null, 6000],
    [null, 22_500, null]
  ])('returns %s for revenue %s and expenses %s', (expected, revenueInr, expensesInr) => {
    expect(calculateProfitInr({ revenueInr, expensesInr })).toBe(expected)
  })
})

describe('formatRupees', () => {
  it.each([
    [950, '₹950'],
    [1000, '₹1,000'],
    [100_000_000, '₹10,00,00,000'],
    [125_000, '₹1,25,000'],
    [12_345_678.5, '₹1,23,45,678.50']
  ])('formats %d as %s', (amountInr, expected) => {
    expect(formatRupees(amountInr)).toBe(expected)
  })
})
