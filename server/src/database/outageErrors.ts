// SQLSTATE class 08 is a connection exception, 53 is insufficient resources, and 57 is a shutdown, a start-up or a
// statement timeout. 25006 is a write to a read-only standby, and 25P03 is the timeout of an idle transaction.
const OUTAGE_SQLSTATE_PATTERN = /^(08...|53...|57...|25006|25P03)$/

const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/

// pg raises these errors without a code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered|Query read timeout)/

export function isDatabaseOutageError({ code, message }: Error & { code?: unknown }): boolean {
  return (
    OUTAGE_SQLSTATE_PATTERN.test(String(code)) ||
    NETWORK_ERROR_CODE_PATTERN.test(String(code)) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(message)
  )
}
