import { exitOnStartupError } from "@shortbell/server/startupError";
import { UNKNOWN_EMAIL } from "../sample/logins";
import { APP_URL, checkAppPort, startExpo } from "./expoProcess";

await checkAppPort().catch(exitOnStartupError);
await startExpo(new URL("../standalone", import.meta.url));
console.log(`
Shortbell is running on in-memory data. Open ${APP_URL}

Sign in with any email and password. ${UNKNOWN_EMAIL} has no account.`);
