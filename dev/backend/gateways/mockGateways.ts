import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { once } from "es-toolkit";
import { APNS_ACCOUNT, FCM_ACCOUNT, generateGatewayKeys } from "./credentials";
import { startMockApns } from "./mockApns";
import { startMockFcm } from "./mockFcm";
import type { MockGatewayOptions, ReceivedPush } from "./mockGateway";

const PKCS8_PEM = { type: "pkcs8", format: "pem" } as const;
const getGatewayKeys = once(generateGatewayKeys);

export type MockGateways = Awaited<ReturnType<typeof startMockGateways>>;

/** Starts all three gateways and writes their credential files to `directory`. */
export async function startMockGateways(directory: string, options: MockGatewayOptions = {}) {
  const keys = getGatewayKeys();
  const gateways = await Promise.all([
    startMockApns(keys, options),
    startMockApns(keys, options),
    startMockFcm(keys, options),
  ]);
  const [apns, apnsSandbox, fcm] = gateways;

  const variables = {
    APNS_KEY_FILE: join(directory, "apns.p8"),
    APNS_KEY_ID: APNS_ACCOUNT.keyId,
    APNS_TEAM_ID: APNS_ACCOUNT.teamId,
    APNS_TOPIC: APNS_ACCOUNT.topic,
    APNS_URL: apns.origin,
    APNS_SANDBOX_URL: apnsSandbox.origin,
    FCM_CREDENTIALS_FILE: join(directory, "fcm.json"),
    FCM_URL: fcm.origin,
  };
  await writeFile(variables.APNS_KEY_FILE, keys.apnsPrivateKey.export(PKCS8_PEM));
  await writeFile(
    variables.FCM_CREDENTIALS_FILE,
    JSON.stringify({
      project_id: FCM_ACCOUNT.projectId,
      client_email: FCM_ACCOUNT.clientEmail,
      private_key: keys.fcmPrivateKey.export(PKCS8_PEM),
      token_uri: fcm.tokenUrl,
    }),
  );

  return {
    apns,
    apnsSandbox,
    fcm,
    /** The environment variables that point a server at these gateways. */
    variables,
    onPush(listener: (push: ReceivedPush) => void) {
      for (const gateway of gateways) gateway.events.on("push", listener);
      return () => {
        for (const gateway of gateways) gateway.events.off("push", listener);
      };
    },
    close() {
      for (const gateway of gateways) gateway.close();
    },
  };
}
