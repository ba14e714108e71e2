import "./browser/launchUrl";
import { createHttpBackend } from "@shortbell/app/services/httpBackend";
import { registerApp } from "@shortbell/mobile/registerApp";
import { TEST_ALERT_TEXT } from "@shortbell/shared";
import { createBrowserServices } from "./browser/browserServices";
import { createFakePushService } from "./browser/fakePushService";

// `npm run dev` sets both. The browser tests serve everything from one origin instead.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "/api";
const pushRelayUrl = process.env.EXPO_PUBLIC_PUSH_RELAY_URL ?? "";

const push = createFakePushService();
const services = { ...createBrowserServices(), push, backend: createHttpBackend(apiUrl, fetch) };

new EventSource(`${pushRelayUrl}/pushes`).addEventListener("message", (event) => {
  const relayedPush = JSON.parse(event.data);
  if (relayedPush.token === push.getToken()) push.deliverPush(relayedPush);
});

// Commands from the development page that embeds the app.
window.addEventListener("message", ({ data: command }) => {
  if (command === "openSystemSettings") void services.system.openSettings();
  if (command === "fireTestPayload")
    push.deliverPush({
      ...TEST_ALERT_TEXT,
      collapseId: "test",
      data: { kind: "test", managerId: "local" },
    });
});

registerApp(services);
