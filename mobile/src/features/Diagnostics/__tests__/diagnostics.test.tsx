import { HOUR_MS } from '@chakara/domain/time/durations'
import { ErrorResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'

import { sendStoredReports, storeCrashReport, storeStartupReport } from '../reportQueue'

const IDLE_URL = '/settings/disclaimer'

function listSentReports({ api }) {
  return api.listRequests('POST /diagnostics').map(({ body }) => body)
}

function sendReports(app) {
  return sendStoredReports(app.services, app.getSession())
}

describe('the start-up time', () => {
  it('is sent with the app and system versions only', async () => {
    const app = await renderApp(IDLE_URL, { dependencies: { stopStartupTimer: () => 1200 } })

    expect(listSentReports(app)).toEqual([
      { kind: 'startup', durationMs: 1200, appVersion: '1.2.3', platform: 'android', osVersion: '34' }
    ])
  })
})

describe('a crash report', () => {
  async function renderAfterCrash() {
    const app = await renderApp(IDLE_URL)
    storeCrashReport(app.services, new TypeError('Invalid position 10.182, 76.172'))

    return app
  }

  it('is sent once, at the next start', async () => {
    const app = await renderAfterCrash()

    await app.restart(IDLE_URL)
    await app.restart(IDLE_URL)

    expect(listSentReports(app)).toMatchObject([{ kind: 'crash', errorName: 'TypeError' }])
  })

  it('is sent once by overlapping calls', async () => {
    const app = await renderAfterCrash()

    await Promise.all([sendReports(app), sendReports(app)])

    expect(listSentReports(app)).toHaveLength(1)
  })

  it('omits the error message', async () => {
    const app = await renderAfterCrash()

    await sendReports(app)

    expect(JSON.stringify(listSentReports(app)[0])).not.toContain('10.182')
  })

  it.each([
    [400, 1],
    [429, 2],
    [503, 2]
  ])('after the status %i is sent %i times in two calls', async (status, expectedCount) => {
    const app = await renderAfterCrash()
    app.api.handlers['POST /diagnostics'] = () => Promise.reject(new ErrorResponse(status, 'failure'))

    await sendReports(app)
    await sendReports(app)

    expect(listSentReports(app)).toHaveLength(expectedCount)
  })

  it('is kept when a start-up time is out of range', async () => {
    const app = await renderAfterCrash()
    storeStartupReport({ ...app.services, stopStartupTimer: () => 2 * HOUR_MS })

    await sendReports(app)

    expect(listSentReports(app)).toMatchObject([{ kind: 'crash' }])
  })

  it('is stored after 50 start-ups offline, of which 10 are kept', async () => {
    const app = await renderApp(IDLE_URL)
    for (let count = 0; count < 50; count++) storeStartupReport({ ...app.services, stopStartupTimer: () => 900 })
    storeCrashReport(app.services, new Error('crash'))

    await sendReports(app)

    expect(listSentReports(app).map(({ kind }) => kind)).toEqual([...Array(10).fill('startup'), 'crash'])
  })
})
