import { extractCrashDetails } from '@chakara/domain/support/diagnostics'
import { describe, expect, it } from 'vitest'

import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()
const device = { appVersion: '1.0.0', platform: 'android', osVersion: '34' }
const startupReport = { ...device, kind: 'startup', durationMs: 840 }
const crashReport = { ...device, kind: 'crash', ...extractCrashDetails(new TypeError('Invalid position')) }

async function createReportSender() {
  const user = await (await startTestServer(database)).signInTestUser()

  return report => user.api.post('/diagnostics').send(report)
}

async function listStoredReports() {
  return (await database.pool.query('SELECT report FROM diagnostic_reports')).rows.map(row => row.report)
}

describe('POST /diagnostics', () => {
  it.each([startupReport, crashReport])('stores a $kind report', async report => {
    const postReport = await createReportSender()

    await postReport(report).expect(204)

    expect(await listStoredReports()).toEqual([report])
  })

  it('discards a position and an error message', async () => {
    const postReport = await createReportSender()

    await postReport({ ...crashReport, lat: 9.93, lon: 76.26, message: 'Sardine 12.5 kg' }).expect(204)

    expect(await listStoredReports()).toEqual([crashReport])
  })

  it.each([
    ['an unknown kind', { ...device, kind: 'position' }],
    ['a negative duration', { ...startupReport, durationMs: -1 }],
    ['free text as a stack frame', { ...crashReport, stackFrames: ['Sardine at 9.93, 76.26'] }],
    ['31 stack frames', { ...crashReport, stackFrames: Array(31).fill('at render (index.bundle:1:20)') }]
  ])('rejects %s', async (_description, report) => {
    const postReport = await createReportSender()

    expect((await postReport(report)).status).toBe(400)
  })

  it('rejects report 51 of one user in a day', async () => {
    const postReport = await createReportSender()
    await Promise.all(Array.from({ length: 50 }, () => postReport(startupReport).expect(204)))

    const response = await postReport(startupReport).expect(429)

    expect(response.body.error.code).toBe('too_many_reports')
  })
})
