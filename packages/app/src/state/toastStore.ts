import { observable } from "@legendapp/state";
import { SECOND_MS } from "@shortbell/shared";

const TOAST_DURATION_MS = 5 * SECOND_MS;

export function createToastStore() {
  const toast$ = observable<{ message: string; canUndo: boolean } | null>(null);
  let undoCallback: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hideToast() {
    clearTimeout(timer);
    undoCallback = undefined;
    toast$.set(null);
  }

  return {
    toast$,
    hideToast,
    showToast(message: string, onUndo?: () => void) {
      clearTimeout(timer);
      timer = setTimeout(hideToast, TOAST_DURATION_MS);
      undoCallback = onUndo;
      toast$.set({ message, canUndo: onUndo !== undefined });
    },
    runUndo() {
      const callback = undoCallback;
      hideToast();
      callback?.();
    },
  };
}
