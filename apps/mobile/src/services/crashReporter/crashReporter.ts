export interface CrashReporter {
  /** Reports a handled error in the background. Never throws and never waits for the network. */
  reportError(error: unknown): void;
}
