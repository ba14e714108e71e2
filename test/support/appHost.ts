import fastifyStatic from "@fastify/static";
import type { Page } from "@playwright/test";
import { createPushRelay } from "@shortbell/dev/backend/pushRelay";
import { getCredentials } from "./events";
import { WEB_BUNDLE_DIRECTORY } from "./expoCli";
import { startTestServer } from "./testServer";

export type AppHost = Awaited<ReturnType<typeof startAppHost>>;

/** A test server under /api, the web bundle and the push relay, all on one origin. */
export async function startAppHost() {
  const server = await startTestServer();
  const host = createPushRelay(server.gateways);
  host.addHook("onRequest", async (request, reply) => {
    if (!request.url.startsWith("/api/")) return;
    reply.hijack();
    request.raw.url = request.url.slice("/api".length);
    server.httpServer.routing(request.raw, reply.raw);
  });
  host.register(fastifyStatic, { root: WEB_BUNDLE_DIRECTORY, maxAge: "1h", immutable: true });
  host.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  const appUrl = await host.listen({ host: "127.0.0.1", port: 0 });
  server.settings.publicUrl = `${appUrl}/api`;

  return {
    ...server,
    appUrl,
    async dispose() {
      await host.close();
      await server.dispose();
    },
  };
}

export async function submitSignIn(
  page: Page,
  { email, password } = getCredentials(),
): Promise<void> {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** Signs in, and waits until the device is registered and the event stream is open. */
export async function signInOnPage(page: Page, managerId?: string): Promise<void> {
  await Promise.all([
    page.waitForResponse("**/api/devices"),
    page.waitForResponse("**/api/events"),
    submitSignIn(page, getCredentials(managerId)),
  ]);
}
