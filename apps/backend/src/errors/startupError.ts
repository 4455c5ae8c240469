/** A failure that whoever started the process can fix. Its message is shown without a stack. */
export class StartupError extends Error {}

/** Runs an entry point's `main`, and exits with status 1 on a `StartupError`. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
