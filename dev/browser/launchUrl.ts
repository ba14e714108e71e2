const LAUNCH_URL = new URL(location.href);

/**
 * `#tap=<push data JSON>` simulates a launch from a notification, and `#platform=android`
 * registers with FCM instead of APNs.
 */
export const LAUNCH_OPTIONS = new URLSearchParams(LAUNCH_URL.hash.slice(1));

/** Opening the page at a candidate's path acts as the equivalent shortbell:// link. */
export const LAUNCH_LINK = LAUNCH_URL.pathname.includes("/candidates/")
  ? `shortbell:/${LAUNCH_URL.pathname}`
  : null;

// The router reads the location when it is imported, so an entry imports this module first.
history.replaceState(null, "", LAUNCH_LINK ? "/" : LAUNCH_URL.pathname);
