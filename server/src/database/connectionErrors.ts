// SQLSTATE class 08 is a connection exception, 57P01 to 57P03 are shutdown and start-up, and 53300 is the connection
// limit. The remaining codes are socket errors.
const CONNECTION_ERROR_CODE_PATTERN = /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND)$/

// pg raises these errors without a code.
const CONNECTION_ERROR_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying|Client has encountered)/

export function isDatabaseConnectionError(error: Error & { code?: unknown }): boolean {
  return CONNECTION_ERROR_CODE_PATTERN.test(String(error.code)) || CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
}
