import { SECOND_MS } from "@shortbell/shared";
import type { PushMessage } from "./gateway";

export function serializeApnsPayload(message: PushMessage): string {
  return JSON.stringify({
    aps: {
      alert: { title: message.title, body: message.body },
      sound: message.isAudible ? "default" : undefined,
      badge: message.badgeCount,
      "thread-id": message.threadId,
      "interruption-level": message.isAudible ? "active" : "passive",
    },
    // expo-notifications exposes only the top-level `body` object as `content.data`.
    body: message.data,
  });
}

/**
 * A data-only message, which expo-notifications displays itself. With a `notification` block,
 * FCM stores only the last message for an offline device, and Expo SDK 57 loses some taps.
 */
export function serializeFcmPayload(deviceToken: string, message: PushMessage, now: Date): string {
  const ttlSeconds = Math.max(
    0,
    Math.ceil((message.expiresAt.getTime() - now.getTime()) / SECOND_MS),
  );
  return JSON.stringify({
    message: {
      token: deviceToken,
      android: { priority: "HIGH", ttl: `${ttlSeconds}s` },
      data: {
        title: message.title,
        message: message.body,
        // expo-notifications parses `body` as JSON and exposes it as `content.data`.
        body: JSON.stringify(message.data),
        channelId: message.channelId,
        tag: message.collapseId,
      },
    },
  });
}
