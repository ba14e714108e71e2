import { Worker } from "node:worker_threads";
import type { GatewayName } from "../db/schema";
import type { Settings } from "../settings";
import type { Gateways, PushGateway, PushMessage, SendResult } from "./gateway";

export interface SendRequest {
  readonly requestId: number;
  readonly gatewayName: GatewayName;
  readonly deviceToken: string;
  readonly message: PushMessage;
}

export interface SendResponse {
  readonly requestId: number;
  readonly result: SendResult;
  readonly streamLimit: number;
}

/**
 * Runs `createGateways` in a worker thread. HTTP/2 framing and TLS are most of a push's CPU time,
 * and on the main thread a burst of pushes delays intake.
 */
export function startThreadedGateways({ apns, fcm }: Settings): Gateways {
  // The worker has no "error" listener, so a crash ends the process and leases recover its pushes.
  const worker = new Worker(new URL("gatewayThreadLoader.mjs", import.meta.url), {
    workerData: { apns, fcm },
    execArgv: [],
  });
  const responseCallbacks = new Map<number, (response: SendResponse) => void>();
  let lastRequestId = 0;

  worker.on("message", (response: SendResponse) => {
    responseCallbacks.get(response.requestId)?.(response);
    responseCallbacks.delete(response.requestId);
  });

  function createProxy(gatewayName: GatewayName): PushGateway {
    let streamLimit = 1;
    return {
      async sendPush(deviceToken, message) {
        const request: SendRequest = {
          requestId: ++lastRequestId,
          gatewayName,
          deviceToken,
          message,
        };
        const response = await new Promise<SendResponse>((resolve) => {
          responseCallbacks.set(request.requestId, resolve);
          worker.postMessage(request);
        });
        streamLimit = response.streamLimit;
        return response.result;
      },
      getStreamLimit: () => streamLimit,
      close: () => void worker.terminate(),
    };
  }

  return {
    apns: createProxy("apns"),
    apns_sandbox: createProxy("apns_sandbox"),
    fcm: createProxy("fcm"),
  };
}
