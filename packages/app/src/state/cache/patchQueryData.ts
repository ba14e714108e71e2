import type { DataTag, QueryClient, QueryKey } from "@tanstack/react-query";

/**
 * Updates part of a query's cached data, if it has any. `setQueryData` alone would mark the whole
 * query as fresh, and a stale list would then not be refetched when it is opened.
 */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  patchData: (data: NonNullable<Data>) => Data,
): void {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (!query?.state.data) return;
  const { data, isInvalidated } = query.state;
  queryClient.setQueryData<unknown>(query.queryKey, patchData(data));
  if (isInvalidated)
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
}
