import { MINUTE_MS } from "@shortbell/shared";
import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

/** The current time, updated every minute and on return to the foreground. */
export function useNowMs(): number {
  const { isForeground$ } = useRuntime();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const timer = setInterval(updateTime, MINUTE_MS);
    const unsubscribe = isForeground$.onChange(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isForeground$]);
  return nowMs;
}
