import type { Clock } from "../clock";
import type { Settings } from "../settings";
import { createApnsGateway } from "./apnsGateway";
import { createFcmGateway } from "./fcmGateway";
import type { Gateways, PushGateway } from "./gateway";

const unconfiguredGateway: PushGateway = {
  sendPush: async () => ({ type: "unconfigured", reason: "GatewayNotConfigured" }),
  getStreamLimit: () => Infinity,
  close() {},
};

export function createGateways(
  { apns, fcm }: Pick<Settings, "apns" | "fcm">,
  clock: Clock,
): Gateways {
  return {
    apns: apns ? createApnsGateway(apns.production, clock) : unconfiguredGateway,
    apns_sandbox: apns ? createApnsGateway(apns.sandbox, clock) : unconfiguredGateway,
    fcm: fcm ? createFcmGateway(fcm, clock) : unconfiguredGateway,
  };
}
