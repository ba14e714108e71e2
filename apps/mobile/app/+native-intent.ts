/** The router ignores links. They take the same path as push taps, through the navigation target. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? "/" : null;
}
