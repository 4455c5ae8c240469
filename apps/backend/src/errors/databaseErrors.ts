/** Socket errors, and the SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown). */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;

/** pg and TypeORM give these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Query runner already released)/;

/** Returns whether `error` means that PostgreSQL is unreachable, so that a retry can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}
