import { useValue } from "@legendapp/state/react";
import { useNavigation } from "expo-router";
import type { NavigationProp, ParamListBase } from "expo-router/react-navigation";
import { useEffect } from "react";
import { isForOtherAccount } from "../state/alerts/navigationTarget";
import { useRuntime, useSessionScope } from "./useRuntime";

/**
 * Shows the pending target as the stack Jobs > Pipeline > Candidate. Call it from the tabs layout:
 * that is the stack's first route, and it is mounted only when session and navigator are ready.
 */
export function useTargetNavigation(): void {
  const { navigationTarget, toasts } = useRuntime();
  const { manager } = useSessionScope().session;
  const stack = useNavigation<NavigationProp<ParamListBase>>();
  const target = useValue(navigationTarget.target$);

  useEffect(() => {
    if (!target) return;
    navigationTarget.target$.set(null);
    if (isForOtherAccount(target, manager)) {
      toasts.showToast("That alert is for another account.");
      return;
    }
    const { candidate } = target;
    const jobsRoute = {
      key: stack.getState().routes[0]?.key,
      name: "(tabs)",
      params: { screen: "index" },
    };
    const candidateRoutes = candidate
      ? [
          { name: "jobs/[jobId]/index", params: { jobId: candidate.jobId } },
          { name: "jobs/[jobId]/candidates/[candidateId]", params: candidate },
        ]
      : [];
    stack.reset({ index: candidateRoutes.length, routes: [jobsRoute, ...candidateRoutes] });
  }, [target, navigationTarget, toasts, manager, stack]);
}
