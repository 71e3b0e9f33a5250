import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import { onTestFinished } from 'vitest'

/** Forwards a free loopback port to PostgreSQL until the current test ends, and simulates outages on it. */
export async function startDatabaseProxy(database) {
  const { hostname, port } = new URL(database.databaseUrl)
  const sockets = []
  let handleConnection = forwardConnection

  function trackSocket(socket) {
    sockets.push(socket)

    return socket.setNoDelay().on('error', () => {})
  }

  function forwardConnection(socket) {
    socket.pipe(trackSocket(connect(port || 5432, hostname))).pipe(socket)
  }

  const proxy = createServer(socket => handleConnection(trackSocket(socket)))
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  function stopServer() {
    proxy.close()
    sockets.forEach(socket => socket.destroy())
  }
  onTestFinished(stopServer)

  return {
    databaseUrl: Object.assign(new URL(database.databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    stopServer,
    /** Closes the open connections and resets new ones, like a restart. */
    startOutage() {
      handleConnection = socket => socket.resetAndDestroy()
      sockets.forEach(socket => socket.destroy())
    },
    /** Stops forwarding without closing any connection, like a network partition. */
    startStall() {
      handleConnection = () => {}
      sockets.forEach(socket => socket.unpipe())
    },
    /** Forwards new connections again. A stalled connection never resumes. */
    endOutage() {
      handleConnection = forwardConnection
    }
  }
}
