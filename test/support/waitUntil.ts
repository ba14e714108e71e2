import { setTimeout as delay } from "node:timers/promises";

export async function waitUntil(condition: () => boolean | Promise<boolean>, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline)
      throw new Error(`Condition not met within ${timeoutMs} ms: ${String(condition)}`);
    await delay(10);
  }
}
