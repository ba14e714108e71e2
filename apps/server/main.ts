import { createLogger } from "./src/logging";
import { readSettings } from "./src/settings";
import { startServer } from "./src/startServer";
import { exitOnStartupError } from "./src/startupError";

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, createLogger(settings.logLevel));
  for (const signal of ["SIGINT", "SIGTERM"]) {
    // npm forwards a terminal's SIGINT, so the handler must stay registered for a second signal.
    process.on(signal, () => void server.close());
  }
} catch (error) {
  exitOnStartupError(error);
}
