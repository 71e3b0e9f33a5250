import { randomUUID } from 'node:crypto'

import { afterEach, beforeEach, expect, it } from 'vitest'

import { setUpTestDatabase } from '../../__tests__/support/testServer'
import { applyMigrations } from '../../database/migrations'
import { createPool } from '../../database/pool'
import { createLogger } from '../../logger'
import { runUserTransaction } from '../userTransaction'

const database = setUpTestDatabase()
const ownerName = `chakara_test_${randomUUID().slice(0, 8)}`
const password = randomUUID()
const databaseNames = [1, 2, 3].map(index => `${ownerName}_${index}`)

beforeEach(async () => {
  await database.pool.query(`CREATE ROLE ${ownerName} LOGIN CREATEROLE PASSWORD '${password}' ROLE CURRENT_USER`)
  for (const name of databaseNames) await database.pool.query(`CREATE DATABASE ${name} OWNER ${ownerName}`)
})

afterEach(async () => {
  for (const name of databaseNames) await database.pool.query(`DROP DATABASE ${name} WITH (FORCE)`)
  await database.pool.query(`DROP ROLE IF EXISTS chakara_records_${ownerName}, ${ownerName}`)
})

async function migrateAndGetRole(databaseName) {
  const { href } = Object.assign(new URL(database.databaseUrl), {
    username: ownerName,
    password,
    pathname: databaseName
  })
  await applyMigrations(href)
  const pool = createPool(href, createLogger('silent'))
  const { rows } = await runUserTransaction(pool, randomUUID(), ({ client }) =>
    client.query(`SELECT current_user AS name, row_security_active('vessels') AS "isRestricted"`)
  ).finally(() => pool.end())

  return rows[0]
}

it('creates a usable role when an owner who is not a superuser migrates three databases concurrently', async () => {
  const roles = await Promise.all(databaseNames.map(migrateAndGetRole))

  expect(roles).toEqual(Array(3).fill({ name: `chakara_records_${ownerName}`, isRestricted: true }))
})
