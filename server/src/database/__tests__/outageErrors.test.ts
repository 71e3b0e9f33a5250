import { describe, expect, it } from 'vitest'

import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { isDatabaseOutageError } from '../outageErrors'

const database = setUpTestDatabase()

describe('isDatabaseOutageError', () => {
  it.each([
    [true, 'admin_shutdown'],
    [true, 'cannot_connect_now'],
    [true, 'query_canceled'],
    [true, 'disk_full'],
    [true, 'read_only_sql_transaction'],
    [true, 'idle_in_transaction_session_timeout'],
    [false, 'unique_violation']
  ])('returns %s for %s', async (expectedResult, conditionName) => {
    const error = await database.pool.query(`DO $$ BEGIN RAISE ${conditionName}; END $$`).catch(error => error)

    expect(isDatabaseOutageError(error)).toBe(expectedResult)
  })
})
