import "@shortbell/dev/browser/launchUrl";
import { createBrowserServices } from "@shortbell/dev/browser/browserServices";
import { createFakePushService } from "@shortbell/dev/browser/fakePushService";
import { addDeveloperButton } from "@shortbell/dev/browser/systemUi";
import { registerApp } from "@shortbell/mobile/registerApp";
import { Asset } from "expo-asset";
import { createInMemoryBackend } from "./inMemoryBackend";

const push = createFakePushService();
const backend = createInMemoryBackend({
  audioUrl: Asset.fromModule(require("../sample/interview.mp3")).uri,
  onPush: push.deliverPush,
});

addDeveloperButton("Fire a push", backend.raiseSampleAlert);
registerApp({ ...createBrowserServices(), push, backend });
