import type { Pool } from 'pg'

type CommandContext = { pool: Pool; databaseUrl: string; currentTime: number }

export type AdminCommand = {
  name: string
  /** The arguments, as the usage text shows them. */
  usage: string
  description: string
  /** Returns the text to print. Throws an `OperatorError` for invalid arguments or input. */
  run: (commandArguments: string[], context: CommandContext) => Promise<string>
}
