import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

import { onTestFinished } from 'vitest'

/** Forwards a free loopback port to PostgreSQL. During a simulated outage it closes every connection. */
export async function startDatabaseProxy(database) {
  const { hostname, port } = new URL(database.databaseUrl)
  const sockets = []
  let isOutage = false
  const proxy = createServer(socket => {
    sockets.push(socket)
    if (isOutage) socket.destroy()
    else pipeline(socket, connect(port || 5432, hostname), socket, () => {})
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => proxy.close())

  return {
    databaseUrl: Object.assign(new URL(database.databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    startOutage() {
      isOutage = true
      sockets.forEach(socket => socket.destroy())
    },
    endOutage() {
      isOutage = false
    }
  }
}
