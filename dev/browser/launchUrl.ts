/**
 * The URL that the page was opened with. `?tap=<push data JSON>` simulates a launch from a
 * notification, and `?platform=android` registers with FCM instead of APNs.
 */
export const LAUNCH_URL = new URL(location.href);
