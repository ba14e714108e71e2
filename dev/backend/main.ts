import { randomBytes } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import cors from "@fastify/cors";
import { createLogger } from "@shortbell/server/logging";
import { readSettings } from "@shortbell/server/settings";
import { startServer } from "@shortbell/server/startServer";
import { exitOnStartupError } from "@shortbell/server/startupError";
import { EMPTY_LOGIN, SAMPLE_LOGIN } from "../sample/logins";
import { registerConsolePage } from "./consolePage";
import { ensureDatabase } from "./databases";
import { APP_URL, checkAppPort, startExpo } from "./expoProcess";
import { createFakeWebProduct } from "./fakeWebProduct";
import { startMockGateways } from "./gateways/mockGateways";
import { createPushRelay } from "./pushRelay";

const DATABASE_NAME = decodeURIComponent(
  URL.parse(process.env.DATABASE_URL ?? "")?.pathname.slice(1) || "shortbell_dev",
);
const DATA_DIRECTORY = join(import.meta.dirname, "../../.cache", DATABASE_NAME);
/** Only a browser needs CORS, so the production server has none. */
const CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ["GET", "POST", "PUT", "DELETE"],
};

async function startDevelopmentStack() {
  await checkAppPort();
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const gateways = await startMockGateways(DATA_DIRECTORY);
  const port = process.env.PORT || "3000";
  const settings = readSettings({
    ...gateways.variables,
    DATABASE_URL: await ensureDatabase(DATABASE_NAME),
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    INTAKE_KEY: process.env.INTAKE_KEY || randomBytes(16).toString("hex"),
    MEDIA_SIGNING_KEY: randomBytes(32).toString("hex"),
    MEDIA_DIR: join(DATA_DIRECTORY, "media"),
  });
  await startServer(settings, createLogger("warn"), (server) =>
    server.register(cors, CORS_OPTIONS),
  );

  const consoleServer = createPushRelay(gateways);
  consoleServer.register(cors, CORS_OPTIONS);
  registerConsolePage(
    consoleServer,
    await createFakeWebProduct(settings.publicUrl, settings.intakeKey),
    APP_URL,
  );
  const consoleUrl = await consoleServer.listen({ host: "127.0.0.1", port: 0 });

  await startExpo(new URL("..", import.meta.url), {
    EXPO_PUBLIC_API_URL: settings.publicUrl,
    EXPO_PUBLIC_PUSH_RELAY_URL: consoleUrl,
  });
  console.log(`
Shortbell is running. Open ${consoleUrl.replace("127.0.0.1", "localhost")}

  Sample workspace   ${SAMPLE_LOGIN.email}   ${SAMPLE_LOGIN.password}
  Empty workspace    ${EMPTY_LOGIN.email}    ${EMPTY_LOGIN.password}

The API is on port ${port}, with the intake key ${settings.intakeKey}. Ctrl-C stops everything.`);
}

await startDevelopmentStack().catch(exitOnStartupError);
