import { describe, expect, it } from 'vitest'

import { takeBatch } from '../syncBatch'

describe('takeBatch', () => {
  it('takes at most 500 items', () => {
    expect(takeBatch(Array(501).fill(1), 10_000)).toHaveLength(500)
  })

  it('stops before the item that exceeds maxBytes', () => {
    expect(takeBatch(['aa', 'bb', 'cc'], 11)).toEqual(['aa', 'bb'])
  })

  it('counts UTF-8 bytes instead of characters', () => {
    expect(takeBatch(['ചാ', 'കര'], 11)).toEqual(['ചാ'])
  })

  it('takes a first item that exceeds maxBytes by itself', () => {
    expect(takeBatch(['aaaaaaaaaaaa', 'b'], 11)).toEqual(['aaaaaaaaaaaa'])
  })
})
