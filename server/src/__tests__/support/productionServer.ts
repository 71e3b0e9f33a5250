import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

import { SMTPServer } from 'smtp-server'
import supertest from 'supertest'
import { expect, onTestFinished } from 'vitest'

import { startOpenMeteoServer } from './openMeteoServer'
import { TEST_TOKEN_SECRET } from './testServer'

const ENTRY_PATH = fileURLToPath(new URL('../../main.ts', import.meta.url))
export const POLL_OPTIONS = { timeout: 40_000 }

async function startSmtpServer() {
  const messages = []
  let isStalled = false
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream))
      if (!isStalled) callback()
    }
  })
  const tcpServer = smtpServer.listen(0, '127.0.0.1')
  await once(tcpServer, 'listening')
  const stopServer = () => new Promise(resolve => smtpServer.close(resolve))
  onTestFinished(stopServer)

  return {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    messages,
    stopServer,
    /** Keeps receiving messages, but never replies to them. */
    startStall() {
      isStalled = true
    },
    endStall() {
      isStalled = false
    }
  }
}

/** Runs the production entry as a child process, with local SMTP and forecast servers, until the current test ends. */
export async function spawnProductionServer(database, environmentOverrides = {}) {
  const smtp = await startSmtpServer()
  const openMeteo = await startOpenMeteoServer()
  const childProcess = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      DATABASE_URL: database.databaseUrl,
      TOKEN_SECRET: TEST_TOKEN_SECRET,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Chakara <sign-in@example.com>',
      WEATHER_API_URL: openMeteo.weatherApiUrl,
      MARINE_API_URL: openMeteo.marineApiUrl,
      WEATHER_API_KEY: 'test-api-key',
      PORT: '0',
      ...environmentOverrides
    }
  })
  let output = ''
  for (const stream of [childProcess.stdout, childProcess.stderr]) stream.on('data', chunk => (output += chunk))
  const exitResult = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, output }))
  onTestFinished(async () => {
    childProcess.kill('SIGKILL')
    await exitResult
  })

  async function waitForOutput(pattern) {
    await expect.poll(() => output, POLL_OPTIONS).toMatch(pattern)

    return pattern.exec(output)
  }

  return { smtp, openMeteo, childProcess, exitResult, waitForOutput }
}

/** Spawns the production entry and waits until it listens. */
export async function startProductionServer(database) {
  const server = await spawnProductionServer(database)
  const [, port] = await server.waitForOutput(/"port":(\d+)\}/)
  const url = `http://127.0.0.1:${port}`
  const api = supertest(url)

  async function signInByEmail(email) {
    await api.post('/auth/request-code').send({ email }).expect(204)
    const [, code] = /^Subject: .*(\d{6})/m.exec(server.smtp.messages.at(-1))
    const { accessToken } = (await api.post('/auth/verify').send({ email, code }).expect(200)).body

    return { code, accessToken, api: supertest.agent(url).auth(accessToken, { type: 'bearer' }) }
  }

  return { ...server, port, url, api, signInByEmail }
}
