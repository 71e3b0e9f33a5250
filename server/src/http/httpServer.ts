import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'

import { SECOND_MS } from '@chakara/domain/time/durations'

import { OperatorError } from '../OperatorError'

// Longer than the idle timeout of common proxies, which would otherwise reuse a connection while it closes.
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS

const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS
const IDLE_CHECK_INTERVAL_MS = 50

export async function startHttpServer(app: RequestListener, host: string, port: number): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host)
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${code}. Check HOST and PORT.`)
  })

  return server
}

/** Refuses new connections and waits up to `SHUTDOWN_TIMEOUT_MS` for the requests in progress. */
export async function stopHttpServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle when it is called.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
  await once(server.close(), 'close')
  clearInterval(idleCheck)
  clearTimeout(deadline)
}
