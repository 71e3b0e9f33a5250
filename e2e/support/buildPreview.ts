import { execSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

import { exitWithError } from '@chakara/server/OperatorError'

import { checkDatabaseServer } from '../../dev/server/databases'

/** Exports the browser preview to dev/dist. `REUSE_PREVIEW=1` skips the export when only tests changed. */
export default async function buildPreview() {
  await checkDatabaseServer().catch(exitWithError)
  if (process.env.REUSE_PREVIEW) return

  execSync('npx expo export --platform web --no-minify', {
    cwd: fileURLToPath(new URL('../../dev', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit']
  })
}
