import { HOUR_MS } from '@chakara/domain/time/durations'
import { describe, expect, it, onTestFinished } from 'vitest'

import { startDatabaseProxy } from '../../__tests__/support/databaseProxy'
import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { createLogger } from '../../logger'
import { createPool } from '../pool'
import { runTransaction } from '../transaction'

const database = setUpTestDatabase()

describe('runTransaction', () => {
  it('discards a stalled connection without waiting for ROLLBACK', async () => {
    const proxy = await startDatabaseProxy(database)
    const pool = createPool(proxy.databaseUrl, createLogger('silent'), HOUR_MS)
    onTestFinished(() => pool.end())

    const transaction = runTransaction(pool, client => {
      proxy.startStall()

      return client.query({ text: 'SELECT 1', query_timeout: 1 })
    })

    await expect(transaction).rejects.toThrow('Query read timeout')
    expect(pool.totalCount).toBe(0)
  })
})
