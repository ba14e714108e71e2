import { generateKeyPairSync } from "node:crypto";

export const APNS_ACCOUNT = {
  keyId: "MOCKKEY001",
  teamId: "MOCKTEAM01",
  topic: "com.example.shortbell",
};
export const FCM_ACCOUNT = {
  projectId: "shortbell-mock",
  clientEmail: "sender@shortbell-mock.example",
};

export type GatewayKeys = ReturnType<typeof generateGatewayKeys>;

/** Generates throwaway key pairs, so that no private key is stored in the repository. */
export function generateGatewayKeys() {
  const apns = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const fcm = generateKeyPairSync("rsa", { modulusLength: 2048 });
  return {
    apnsPublicKey: apns.publicKey,
    apnsPrivateKey: apns.privateKey,
    fcmPublicKey: fcm.publicKey,
    fcmPrivateKey: fcm.privateKey,
  };
}
