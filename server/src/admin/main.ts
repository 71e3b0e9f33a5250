import { exitWithError } from '../OperatorError'
import { runAdminCommand } from './runAdminCommand'

console.log(await runAdminCommand(process.argv.slice(2), process.env, Date.now()).catch(exitWithError))
