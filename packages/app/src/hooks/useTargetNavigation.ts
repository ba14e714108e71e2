import { useNavigation } from "expo-router";
import type { NavigationProp, ParamListBase } from "expo-router/react-navigation";
import { useEffect } from "react";
import {
  type CandidateRouteParams,
  isForOtherAccount,
  type NavigationTarget,
} from "../state/alerts/navigationTarget";
import { useRuntime, useSessionScope } from "./useRuntime";

const PIPELINE_ROUTE_NAME = "jobs/[jobId]/index";
const CANDIDATE_ROUTE_NAME = "jobs/[jobId]/candidates/[candidateId]";

type StackNavigation = NavigationProp<ParamListBase>;

/**
 * Shows the pending target as the stack Jobs > Pipeline > Candidate. Call it from the tabs layout,
 * which is the stack's first route and is mounted only while a manager is signed in.
 */
export function useTargetNavigation(): void {
  const { navigationTarget, services, sessions, toasts } = useRuntime();
  const { manager } = useSessionScope().session;
  const stack = useNavigation<StackNavigation>();

  useEffect(() => {
    const { target$ } = navigationTarget;
    function showTarget() {
      const target = target$.peek();
      if (!target || sessions.status$.peek() !== "signed_in") return;
      target$.set(null);
      if (isForOtherAccount(target, manager))
        toasts.showToast("That alert is for another account.");
      else resetStack(stack, target, services.system.createUuid());
    }
    // Parent navigators store their initial state in mount effects that run after this one, and
    // would overwrite an immediate reset.
    const timer = setTimeout(showTarget);
    const unsubscribe = target$.onChange(showTarget);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigationTarget, services, sessions, toasts, manager, stack]);

  // A tap is shown before the server has seen the session. If that turns out to have expired, the
  // open candidate becomes the pending target again, so that it is shown after sign-in.
  useEffect(() => {
    return sessions.status$.onChange(({ value: status }) => {
      const topRoute = stack.getState().routes.at(-1);
      if (status !== "expired" || topRoute?.name !== CANDIDATE_ROUTE_NAME) return;
      navigationTarget.target$.set({
        candidate: topRoute.params as CandidateRouteParams,
        recipient: { managerId: manager.id, workspaceId: manager.workspaceId },
      });
    });
  }, [navigationTarget, sessions, manager, stack]);
}

/**
 * The new state is complete, keys included. Until a partial state has been rendered, the navigator
 * keeps reporting its previous state, and a nested navigator can write that back.
 */
function resetStack(
  stack: StackNavigation,
  { candidate }: NavigationTarget,
  keySuffix: string,
): void {
  const state = stack.getState();
  const tabsRoutes = state.routes
    .slice(0, 1)
    .map((route) => ({ ...route, params: { screen: "index" } }));
  const candidateRoutes = candidate
    ? [
        {
          key: `pipeline-${keySuffix}`,
          name: PIPELINE_ROUTE_NAME,
          params: { jobId: candidate.jobId },
        },
        { key: `candidate-${keySuffix}`, name: CANDIDATE_ROUTE_NAME, params: candidate },
      ]
    : [];
  stack.reset({
    ...state,
    index: candidateRoutes.length,
    routes: [...tabsRoutes, ...candidateRoutes],
  });
}
