import { observable } from "@legendapp/state";
import {
  type Alert,
  type AlertKind,
  idSchema,
  type Manager,
  pushDataSchema,
} from "@shortbell/shared";
import { attempt } from "es-toolkit";
import { z } from "zod";
import type { PushNotification } from "../../ports";
import type { AppContext } from "../appContext";
import type { CandidateIds } from "../cache/queries";
import { createStoredValue } from "../storedValue";
import { disposeOnAbort, runInBackground } from "../tasks";

const MAX_STORED_TAP_IDS = 100;
const CANDIDATE_LINK = /^shortbell:\/{2,3}jobs\/([^/?#]+)\/candidates\/([^/?#]+)\/?(?:[?#].*)?$/i;

export interface CandidateRouteParams extends CandidateIds {
  /** The kind of alert, or the mini player, from which the candidate is opened. */
  readonly origin?: AlertKind | "player";
  readonly alertId?: string;
}

export interface NavigationTarget {
  /** Null opens Jobs, which is where a malformed push or link leads. */
  readonly candidate: CandidateRouteParams | null;
  /** The account that a push was sent to. */
  readonly recipient?: { readonly managerId: string; readonly workspaceId: string };
}

/** Holds the destination of a push tap, alert row or link until the navigator can show it. */
export function createNavigationTargetStore({ services, signal }: AppContext) {
  const target$ = observable<NavigationTarget | null>(null);
  const storedTapIds = createStoredValue(services.storage, "handled-taps", z.array(z.string()));
  const handledTapIds = storedTapIds.readOrDiscard().then((tapIds) => new Set(tapIds));

  /** A tap is reported by the listener, as the launch response, and again after a relaunch. */
  async function handleTap(notification: PushNotification) {
    const data = pushDataSchema.safeParse(notification.data).data;
    if (data?.kind === "test") return;
    const tapId = `${data?.alertId ?? notification.id} ${notification.deliveryTime}`;
    const tapIds = await handledTapIds;
    if (tapIds.has(tapId)) return;
    tapIds.add(tapId);

    if (data) {
      const { managerId, workspaceId, kind, ...ids } = data;
      target$.set({ candidate: { ...ids, origin: kind }, recipient: { managerId, workspaceId } });
    } else {
      target$.set({ candidate: null });
    }
    await storedTapIds.write([...tapIds].slice(-MAX_STORED_TAP_IDS));
  }

  disposeOnAbort(
    signal,
    services.system.onLinkOpen((url) => target$.set({ candidate: parseCandidateLink(url) })),
    services.push.onOpen((notification) =>
      runInBackground("tap handling", handleTap(notification)),
    ),
  );

  return {
    target$,
    openAlert({ id, kind, jobId, candidateId }: Alert) {
      target$.set({ candidate: { jobId, candidateId, alertId: id, origin: kind } });
    },
    openInterview({ jobId, candidateId }: CandidateIds) {
      target$.set({ candidate: { jobId, candidateId, origin: "player" } });
    },
  };
}

export function parseCandidateLink(url: string): CandidateIds | null {
  const [, jobSegment = "", candidateSegment = ""] = CANDIDATE_LINK.exec(url.trim()) ?? [];
  const [, ids] = attempt(() => ({
    jobId: idSchema.parse(decodeURIComponent(jobSegment)),
    candidateId: idSchema.parse(decodeURIComponent(candidateSegment)),
  }));
  return ids;
}

export function isForOtherAccount({ recipient }: NavigationTarget, manager: Manager): boolean {
  return (
    recipient !== undefined &&
    (recipient.managerId !== manager.id || recipient.workspaceId !== manager.workspaceId)
  );
}
