import { useRoute } from "expo-router";

/** useLocalSearchParams percent-decodes a second time, which corrupts an id such as "a%2Fb". */
export function useRouteParams<Params extends object>(): Params {
  return useRoute().params as Params;
}
