import { mergePreferences, type PreferencesPatch } from "@shortbell/shared";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { getErrorStatus } from "../ports";
import { useSessionScope } from "./useRuntime";

/** A change shows at once. It is discarded, with a message, if saving fails. */
export function usePreferences() {
  const { api, cache, toasts } = useSessionScope();
  const query = useQuery(cache.queries.preferences);
  const [unsavedPatches, setUnsavedPatches] = useState<PreferencesPatch[]>([]);

  const { mutate } = useMutation({
    // Mutations that share a scope run in order.
    scope: { id: "preferences" },
    mutationFn: (patch: PreferencesPatch) => api.updatePreferences(patch),
    async onSuccess(preferences) {
      const { queryKey } = cache.queries.preferences;
      await cache.queryClient.cancelQueries({ queryKey });
      cache.queryClient.setQueryData(queryKey, preferences);
    },
    onError: (error) =>
      toasts.showToast(
        getErrorStatus(error) === null
          ? "Not saved. Check your connection and try again."
          : "Not saved. Please try again.",
      ),
    onSettled: (_preferences, _error, patch) =>
      setUnsavedPatches((patches) => patches.filter((other) => other !== patch)),
  });

  return {
    query,
    preferences: query.data && unsavedPatches.reduce(mergePreferences, query.data),
    updatePreferences(patch: PreferencesPatch) {
      setUnsavedPatches((patches) => [...patches, patch]);
      mutate(patch);
    },
  };
}
