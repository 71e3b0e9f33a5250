import { applyMigrations } from '../database/migrations'
import type { AdminCommand } from './AdminCommand'

export const migrateCommand: AdminCommand = {
  name: 'migrate',
  usage: '',
  description: 'Applies the pending database migrations.',
  async run(_commandArguments, { databaseUrl }) {
    const migrationNames = await applyMigrations(databaseUrl)

    return migrationNames.map(name => `Applied ${name}`).join('\n') || 'No pending migrations'
  }
}
