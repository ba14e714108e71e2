import { DAY_MS, formatAlertText } from "@shortbell/shared";
import { addMilliseconds } from "../clock";
import { hashSha256 } from "../hashing";
import type { PushMessage } from "../push/gateway";
import type { Recipient } from "./devices";
import type { ClaimedPush } from "./pushQueue";

/**
 * Three names of this size fit the gateways' 4,096-byte limit together with five ids at their
 * worst case of 512 bytes each.
 */
const MAX_NAME_BYTES = 320;
const ELLIPSIS = "…";

const graphemeSegmenter = new Intl.Segmenter();

export function getPushExpiry(push: ClaimedPush): Date {
  return addMilliseconds(push.createdAt, DAY_MS);
}

export function createAlertMessage(
  push: ClaimedPush,
  recipient: Recipient,
  otherCount = 0,
): PushMessage {
  const { kind, candidateId, jobId, grade, fitScore, isCoalesced } = push;
  const { managerId, workspaceId } = recipient;
  const alertId = String(push.alertId);
  const { title, body } = formatAlertText(
    {
      kind,
      candidateName: truncateName(push.candidateName),
      jobTitle: truncateName(push.jobTitle),
      stageName: push.stageName === null ? null : truncateName(push.stageName),
      grade,
      fitScore,
      otherCount,
    },
    recipient.preferences.text,
  );
  return {
    title,
    body,
    data: { alertId, kind, candidateId, jobId, managerId, workspaceId },
    collapseId: isCoalesced ? hashSha256(`${kind} ${jobId}`) : alertId,
    threadId: jobId,
    channelId: isCoalesced ? "coalesced" : kind,
    badgeCount: recipient.badgeCount,
    isAudible: !isCoalesced,
    expiresAt: getPushExpiry(push),
  };
}

/** Truncates on a grapheme boundary, so that no emoji or combining sequence is split. */
function truncateName(name: string): string {
  if (countJsonBytes(name) <= MAX_NAME_BYTES) return name;
  let prefix = "";
  for (const { segment } of graphemeSegmenter.segment(name)) {
    if (countJsonBytes(prefix + segment + ELLIPSIS) > MAX_NAME_BYTES) break;
    prefix += segment;
  }
  return prefix + ELLIPSIS;
}

function countJsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text));
}
