import { parseAdminConfiguration } from '../configuration'
import { checkDatabaseConnection, createPool } from '../database/pool'
import { createLogger } from '../logger'
import { OperatorError } from '../OperatorError'
import type { AdminCommand } from './AdminCommand'
import { loadAdvisoriesCommand } from './loadAdvisories'
import { loadTidesCommand } from './loadTides'
import { migrateCommand } from './migrate'
import { predictTidesCommand } from './predictTides'

const COMMANDS = [migrateCommand, loadAdvisoriesCommand, loadTidesCommand, predictTidesCommand]

const UNDEFINED_TABLE_SQLSTATE = '42P01'

function formatSynopsis({ name, usage }: AdminCommand): string {
  return `npm run admin -- ${name} ${usage}`.trimEnd()
}

const USAGE_TEXT = [
  'Usage:',
  ...COMMANDS.map(command => `  ${formatSynopsis(command)}\n      ${command.description}`),
  'Every command reads the PostgreSQL address from DATABASE_URL.'
].join('\n\n')

/** Converts the library errors that the operator can correct, and returns any other error unchanged. */
function toOperatorError(error: NodeJS.ErrnoException, command: AdminCommand): Error {
  if (error.code?.startsWith('ERR_PARSE_ARGS')) {
    return new OperatorError(`${error.message}\nUsage: ${formatSynopsis(command)}`)
  }
  if (error.code === UNDEFINED_TABLE_SQLSTATE) {
    return new OperatorError(`${error.message}. Apply the migrations first: ${formatSynopsis(migrateCommand)}`)
  }

  return error
}

/** Returns the text to print. */
export async function runAdminCommand(
  processArguments: string[],
  environment: NodeJS.ProcessEnv,
  currentTime: number
): Promise<string> {
  const [commandName, ...commandArguments] = processArguments
  if (commandName === undefined || processArguments.includes('--help')) return USAGE_TEXT

  const command = COMMANDS.find(({ name }) => name === commandName)
  if (!command) throw new OperatorError(`Unknown command "${commandName}"\n\n${USAGE_TEXT}`)

  const databaseUrl = parseAdminConfiguration(environment).DATABASE_URL
  await checkDatabaseConnection(databaseUrl)
  const pool = createPool(databaseUrl, createLogger('warn'))
  try {
    return await command.run(commandArguments, { pool, databaseUrl, currentTime })
  } catch (error) {
    throw toOperatorError(error as NodeJS.ErrnoException, command)
  } finally {
    await pool.end()
  }
}
