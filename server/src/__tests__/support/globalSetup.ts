import { checkDatabaseServer } from '../../../../dev/server/databases'
import { exitWithError } from '../../OperatorError'

export async function setup() {
  await checkDatabaseServer().catch(exitWithError)
}
