import { SAMPLE_MANAGER, SAMPLE_WORKSPACE } from "@shortbell/dev/sample/workspace";
import { createAlertMessage } from "@shortbell/server/alerts/pushMessage";
import { serializeApnsPayload, serializeFcmPayload } from "@shortbell/server/push/payloads";
import { DEFAULT_PREFERENCES } from "@shortbell/shared";
import { Platform } from "react-native";

const RECIPIENT = {
  managerId: SAMPLE_MANAGER.id,
  workspaceId: SAMPLE_WORKSPACE.id,
  preferences: DEFAULT_PREFERENCES,
  badgeCount: 1,
};

/** The native notification that this platform produces from the server's real payload. */
export function buildNotification(fields = {}) {
  const push = {
    alertId: 101,
    kind: "interview_completed",
    candidateId: "amara-okafor",
    candidateName: "Amara Okafor",
    jobId: "backend-engineer",
    jobTitle: "Backend Engineer",
    stageName: null,
    createdAt: new Date(),
    ...fields,
  };
  const message = createAlertMessage(push, RECIPIENT);
  return Platform.OS === "ios" ? convertApnsPayload(message) : convertFcmPayload(message);
}

export function buildResponse(notification = buildNotification()) {
  return { actionIdentifier: "expo.modules.notifications.actions.DEFAULT", notification };
}

function convertApnsPayload(message) {
  const payload = JSON.parse(serializeApnsPayload(message));
  return {
    date: Date.now() / 1000,
    request: {
      identifier: message.collapseId,
      content: {
        ...payload.aps.alert,
        interruptionLevel: payload.aps["interruption-level"],
        data: payload.body,
      },
      trigger: { type: "push", payload },
    },
  };
}

function convertFcmPayload(message) {
  const { data, notification = null } = JSON.parse(
    serializeFcmPayload("token", message, new Date()),
  ).message;
  return {
    date: Date.now(),
    request: {
      identifier: data.tag,
      content: { title: data.title, body: data.message, dataString: data.body },
      trigger: { type: "push", remoteMessage: { data, notification } },
    },
  };
}
