import { randomBytes, randomUUID } from "node:crypto";
import { getCredentials } from "./events";

export async function sendRequest(
  url: string,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
) {
  const response = await fetch(url, {
    method,
    headers: body === undefined ? headers : { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text ? JSON.parse(text) : null,
  };
}

export type ManagerClient = Awaited<ReturnType<typeof signInManager>>;

/** Signs in over HTTP and returns a client for that session. */
export async function signInManager(serverUrl: string, managerId = "m1") {
  const signIn = await sendRequest(`${serverUrl}/auth/sign-in`, "POST", getCredentials(managerId));
  if (signIn.status !== 200)
    throw new Error(`Sign-in of ${managerId} returned status ${signIn.status}`);
  const token: string = signIn.body.token;
  const headers = { authorization: `Bearer ${token}` };

  const request = (method: string, path: string, body?: unknown) =>
    sendRequest(serverUrl + path, method, body, headers);

  async function requestBody(method: string, path: string, body?: unknown) {
    const response = await request(method, path, body);
    if (response.status < 300) return response.body;
    throw new Error(
      `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }

  return {
    token,
    headers,
    request,
    get: (path: string) => requestBody("GET", path),
    put: (path: string, body: unknown) => requestBody("PUT", path, body),
    post: (path: string, body?: unknown) => requestBody("POST", path, body),
    moveCandidate: (candidateId: string, stageId: string, fields = {}) =>
      requestBody("POST", `/candidates/${candidateId}/stage`, {
        actionId: randomUUID(),
        stageId,
        ...fields,
      }),
    /** Returns the device token. */
    async registerDevice(fields = {}) {
      const registration = { token: randomBytes(32).toString("hex"), platform: "ios", ...fields };
      await requestBody("PUT", "/devices", registration);
      return registration.token;
    },
  };
}
