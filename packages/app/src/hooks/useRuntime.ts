import { useValue } from "@legendapp/state/react";
import { createContext, use } from "react";
import type { Runtime } from "../state/runtime";
import type { SessionScope } from "../state/session/sessionScope";

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionScopeContext = createContext<SessionScope | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (!scope) throw new Error("useSessionScope requires a SessionScopeContext provider");
  return scope;
}

export function useIsOnline(): boolean {
  return useValue(useRuntime().isOnline$);
}
