import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

import { describe, expect, it, onTestFinished } from 'vitest'

import { setUpTestDatabase, TEST_TIME } from '../../__tests__/support/testServer'
import { runAdminCommand } from '../runAdminCommand'

const database = setUpTestDatabase()

function runCommand(commandLine) {
  return runAdminCommand(commandLine.split(' '), { DATABASE_URL: database.databaseUrl }, TEST_TIME)
}

describe('runAdminCommand', () => {
  it('runs the named command', async () => {
    expect(await runCommand('migrate')).toBe('No pending migrations')
  })

  it('returns the usage text for --help without DATABASE_URL', async () => {
    expect(await runAdminCommand(['load-tides', '--help'], {}, TEST_TIME)).toContain('load-tides EVENTS.csv')
  })

  it.each([
    ['load-weather', 'Unknown command "load-weather"'],
    ['migrate down', 'Usage: npm run admin -- migrate'],
    ['predict-tides --weeks 2', 'Usage: npm run admin -- predict-tides [--days N]'],
    ['load-tides first.csv second.csv', 'Expected 1 file argument, received 2'],
    ['load-advisories lines.geojson', '--valid-to must be a date as YYYY-MM-DD, received no value']
  ])('rejects "%s"', async (commandLine, expectedMessage) => {
    await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage)
  })

  it('names the migrate command when a table is absent', async () => {
    await database.pool.query('ALTER TABLE tide_events RENAME TO renamed_tide_events')
    onTestFinished(() => database.pool.query('ALTER TABLE renamed_tide_events RENAME TO tide_events'))

    await expect(runCommand('predict-tides --days 1')).rejects.toThrow('Apply the migrations first')
  })
})

describe('the admin entry point', () => {
  it('exits with status 1 and names DATABASE_URL when it is not set', () => {
    const entryPath = fileURLToPath(new URL('../main.ts', import.meta.url))

    const result = spawnSync(process.execPath, ['--import', 'tsx', entryPath, 'migrate'], { env: {}, encoding: 'utf8' })

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('DATABASE_URL') })
  })
})
