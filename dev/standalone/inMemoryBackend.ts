import {
  ApiError,
  type Backend,
  type EventSubscriber,
  type ManagerApi,
} from "@shortbell/app/ports";
import type { FakePush } from "@shortbell/dev/browser/fakePushService";
import { UNKNOWN_EMAIL } from "@shortbell/dev/sample/logins";
import { SAMPLE_MANAGER, SAMPLE_WORKSPACE } from "@shortbell/dev/sample/workspace";
import type { LiveEvent } from "@shortbell/shared";
import { createInMemoryAlerts } from "./inMemoryAlerts";
import { createInMemoryHiring } from "./inMemoryHiring";

interface Options {
  readonly audioUrl: string;
  readonly onPush: (push: FakePush) => void;
}

/** A Backend over the sample workspace. It accepts any password and keeps nothing on reload. */
export function createInMemoryBackend({
  audioUrl,
  onPush,
}: Options): Backend & { raiseSampleAlert: () => void } {
  const subscribers = new Set<EventSubscriber>();
  function publishEvent(event: LiveEvent) {
    for (const { onEvent } of subscribers) onEvent(event);
  }
  const { pickInterviewedCandidate, ...hiringApi } = createInMemoryHiring(audioUrl, publishEvent);
  const { raiseInterviewAlert, ...alertsApi } = createInMemoryAlerts(onPush, publishEvent);

  const api: ManagerApi = {
    ...hiringApi,
    ...alertsApi,
    async streamEvents(subscriber) {
      subscribers.add(subscriber);
      subscriber.onOpen();
      await new Promise((resolve) => subscriber.signal.addEventListener("abort", resolve));
      subscribers.delete(subscriber);
    },
  };

  return {
    async signIn({ email }) {
      if (email === UNKNOWN_EMAIL) throw new ApiError(404, "No account has this email.");
      const manager = {
        ...SAMPLE_MANAGER,
        workspaceId: SAMPLE_WORKSPACE.id,
        createdAt: new Date().toISOString(),
      };
      return { token: "in-memory", manager, workspace: SAMPLE_WORKSPACE };
    },
    signOut: async () => subscribers.clear(),
    createApi: () => api,
    raiseSampleAlert: () => raiseInterviewAlert(pickInterviewedCandidate()),
  };
}
