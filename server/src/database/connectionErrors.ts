// SQLSTATE class 08 is a connection exception, 57014 is a statement timeout, 57P01 to 57P03 are shutdown and start-up,
// and 53300 is the connection limit. The remaining codes are socket and DNS errors.
const CONNECTION_ERROR_CODE_PATTERN =
  /^(08...|57014|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/

// pg raises these errors without a code.
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered|Query read timeout)/

export function isDatabaseConnectionError(error: Error & { code?: unknown }): boolean {
  return CONNECTION_ERROR_CODE_PATTERN.test(String(error.code)) || CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
}
