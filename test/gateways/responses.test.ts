import { createApnsError } from "@shortbell/dev/backend/gateways/mockApns";
import { createFcmError } from "@shortbell/dev/backend/gateways/mockFcm";
import { classifyApnsResponse } from "@shortbell/server/push/apnsResponses";
import { classifyFcmResponse } from "@shortbell/server/push/fcmResponses";
import { describe, expect, test } from "vitest";

const NOW = new Date("2027-01-09T12:00:00Z");

describe("APNs", () => {
  const reasonsByResult = [
    ["unregistered", undefined, 410, "Unregistered ExpiredToken"],
    ["token_rejected", undefined, 400, "BadDeviceToken DeviceTokenNotForTopic"],
    [
      "request_rejected",
      undefined,
      400,
      "BadCollapseId BadExpirationDate BadMessageId BadPriority",
    ],
    ["request_rejected", undefined, 400, "DuplicateHeaders InvalidPushType MissingDeviceToken"],
    ["request_rejected", undefined, 400, "MissingTopic PayloadEmpty"],
    ["request_rejected", undefined, 403, "Forbidden"],
    ["request_rejected", undefined, 404, "BadPath"],
    ["request_rejected", undefined, 405, "MethodNotAllowed"],
    ["request_rejected", undefined, 413, "PayloadTooLarge"],
    ["misconfigured", 60_000, 400, "BadTopic TopicDisallowed"],
    ["misconfigured", 60_000, 403, "InvalidProviderToken MissingProviderToken BadCertificate"],
    ["misconfigured", 60_000, 403, "BadEnvironmentKeyIdInToken BadCertificateEnvironment"],
    ["unavailable", 1000, 403, "UnrelatedKeyIdInToken"],
    ["unavailable", 1000, 400, "IdleTimeout"],
    ["unavailable", 60_000, 429, "TooManyProviderTokenUpdates"],
    ["throttled", 5000, 429, "TooManyRequests"],
    ["unavailable", 900_000, 500, "InternalServerError"],
    ["unavailable", 900_000, 503, "ServiceUnavailable Shutdown"],
  ];

  test.for(
    reasonsByResult.flatMap(([type, delayMs, status, reasons]) =>
      reasons.split(" ").map((reason) => [status, reason, type, delayMs]),
    ),
  )("%i %s is %s", ([status, reason, type, delayMs]) => {
    const result = classifyApnsResponse({
      status,
      headers: {},
      errorBody: createApnsError(status, reason).body,
    });
    expect([result.type, result.reason, result.backoff?.initialDelayMs]).toEqual([
      type,
      reason,
      delayMs,
    ]);
  });

  test("the 410 timestamp is in milliseconds", () => {
    const errorBody = { reason: "Unregistered", timestamp: NOW.getTime() };
    expect(classifyApnsResponse({ status: 410, headers: {}, errorBody }).invalidSince).toEqual(NOW);
  });

  test("a response without a JSON body is classified by its status", () => {
    expect(classifyApnsResponse({ status: 502, headers: {}, errorBody: null })).toMatchObject({
      type: "unavailable",
      reason: "HTTP 502",
    });
  });
});

describe("FCM", () => {
  const classifyResponse = ({ status, body }, headers = {}) =>
    classifyFcmResponse({ status, headers, errorBody: body }, NOW);

  test.for([
    [404, "UNREGISTERED", "unregistered", undefined],
    [400, "INVALID_ARGUMENT", "request_rejected", undefined],
    [403, "SENDER_ID_MISMATCH", "token_rejected", undefined],
    [401, "THIRD_PARTY_AUTH_ERROR", "misconfigured", 60_000],
    [429, "QUOTA_EXCEEDED", "throttled", 60_000],
    [503, "UNAVAILABLE", "unavailable", 10_000],
    [500, "INTERNAL", "unavailable", 10_000],
    [500, "UNSPECIFIED_ERROR", "unavailable", 10_000],
  ])("%i %s is %s", ([status, errorCode, type, delayMs]) => {
    const result = classifyResponse(createFcmError(status, errorCode));
    expect([result.type, result.reason, result.backoff?.initialDelayMs]).toEqual([
      type,
      errorCode,
      delayMs,
    ]);
  });

  test.for([401, 403, 404])("a bare %i does not invalidate the token", (status) => {
    expect(classifyResponse({ status }).type).toBe("misconfigured");
  });

  test("a 400 whose field violation names the token rejects the token", () => {
    const details = [
      {
        "@type": "type.googleapis.com/google.rpc.BadRequest",
        fieldViolations: [{ field: "message.token" }],
      },
    ];
    expect(classifyResponse({ status: 400, body: { error: { details } } }).type).toBe(
      "token_rejected",
    );
  });

  test.for([
    ["120", 120_000],
    ["Sat, 09 Jan 2027 12:05:00 GMT", 300_000],
    ["soon", 60_000],
  ])("Retry-After %j gives a delay of %i ms", ([header, expectedMs]) => {
    const result = classifyResponse(createFcmError(429, "QUOTA_EXCEEDED"), {
      "retry-after": header,
    });
    expect(result.backoff.initialDelayMs).toBe(expectedMs);
  });
});
