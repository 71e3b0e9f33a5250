import { describe, expect, it } from 'vitest'

import { syncResponseSchema } from '../syncProtocol'
import { buildId } from './builders'

describe('syncResponseSchema', () => {
  it('accepts a change whose updatedAt is outside the range of a mutation', () => {
    const changes = [{ collection: 'catches', id: buildId(1), updatedAt: '1969-12-31T18:30:00.000Z', record: null }]

    expect(syncResponseSchema.shape.changes.parse(changes)).toEqual(changes)
  })
})
