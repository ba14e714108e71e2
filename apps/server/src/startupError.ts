/** A startup failure that the operator can correct. `message` states the correction. */
export class StartupError extends Error {}

/** Prints a StartupError without a stack trace and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
