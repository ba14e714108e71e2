import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { EMPTY_LOGIN, SAMPLE_LOGIN } from "../sample/logins";
import { SAMPLE_JOBS } from "../sample/workspace";
import type { FakeWebProduct } from "./fakeWebProduct";

/** Serves the page that shows the app beside the controls of the fake web product. */
export function registerConsolePage(
  server: FastifyInstance,
  webProduct: FakeWebProduct,
  appUrl: string,
): void {
  server.register(fastifyStatic, { root: fileURLToPath(new URL("../console", import.meta.url)) });
  server.get("/configuration", () => ({
    appUrl,
    jobs: SAMPLE_JOBS.toReversed(),
    logins: [SAMPLE_LOGIN, EMPTY_LOGIN],
  }));
  for (const [name, runAction] of Object.entries(webProduct)) {
    server.post<{ Body: { jobId: string } }>(`/actions/${name}`, async ({ body }) => ({
      message: await runAction(body.jobId),
    }));
  }
}
