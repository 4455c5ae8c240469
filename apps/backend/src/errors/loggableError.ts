/** An error whose message holds no user data, and is therefore kept in the log. */
export class LoggableError extends Error {}
