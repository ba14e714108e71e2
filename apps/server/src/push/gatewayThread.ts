import { parentPort, workerData } from "node:worker_threads";
import { systemClock } from "../clock";
import { createGateways } from "./createGateways";
import type { SendRequest, SendResponse } from "./threadedGateways";

const gateways = createGateways(workerData, systemClock);

parentPort?.on("message", async ({ requestId, gatewayName, deviceToken, message }: SendRequest) => {
  const gateway = gateways[gatewayName];
  const result = await gateway.sendPush(deviceToken, message);
  const response: SendResponse = { requestId, result, streamLimit: gateway.getStreamLimit() };
  parentPort?.postMessage(response);
});
