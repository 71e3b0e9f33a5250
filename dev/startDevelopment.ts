import { networkInterfaces } from 'node:os'

import { exitWithError } from '@chakara/server/OperatorError'
import { concurrently } from 'concurrently'

import { checkDatabaseServer } from './server/databases'
import { API_PORT, METRO_PORT, PREVIEW_PORT } from './server/ports'

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()

  return addresses.find(address => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost'
}

// Expo then needs no account and no internet connection.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

await checkDatabaseServer().catch(exitWithError)

const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`
const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false dev/server/main.ts' },
    {
      name: 'phone',
      cwd: 'mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl }
    },
    {
      name: 'preview',
      cwd: 'dev',
      command: `expo start --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_API_URL: `http://127.0.0.1:${API_PORT}` }
    }
  ],
  { killOthersOn: 'failure', prefixColors: 'auto' }
)

await result.catch(() => process.exit(1))
