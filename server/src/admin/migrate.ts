import { parseArgs } from 'node:util'

import { applyMigrations } from '../database/migrations'
import type { AdminCommand } from './AdminCommand'

export const migrateCommand: AdminCommand = {
  name: 'migrate',
  usage: '',
  description: 'Applies the pending database migrations.',
  async run(commandArguments, { databaseUrl }) {
    // Rejects any argument, so that a request such as "migrate down" does not apply the migrations.
    parseArgs({ args: commandArguments })
    const migrationNames = await applyMigrations(databaseUrl)

    return migrationNames.map(name => `Applied ${name}`).join('\n') || 'No pending migrations'
  }
}
