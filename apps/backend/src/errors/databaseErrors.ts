const SOCKET_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** The classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown). */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)\w{3}$/;

/** pg and TypeORM give these errors no code. */
const LOST_CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Query runner already released)/;

/** Returns whether `error` is a database failure after which a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    LOST_CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

/** Returns whether `error` comes from writing a row for a user who was deleted meanwhile. */
export function isDeletedUserError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'constraint' in error &&
    String(error.constraint).endsWith('_user_id_fkey')
  );
}

/** Describes a failed connection in one line that holds no credentials. */
export function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  // A refusal on several addresses is an AggregateError with a code and an empty message.
  const { message, code } = error as NodeJS.ErrnoException;
  return `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or correct DATABASE_URL.`;
}
