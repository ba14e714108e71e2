import type { Clock } from "./clock";
import type { Database } from "./db/database";
import type { Logger } from "./logging";
import type { Gateways } from "./push/gateway";
import type { Settings } from "./settings";

/** The dependencies that `createServer` receives and passes to every feature. */
export interface ServerContext {
  readonly settings: Settings;
  readonly database: Database;
  readonly gateways: Gateways;
  readonly clock: Clock;
  readonly logger: Logger;
}
