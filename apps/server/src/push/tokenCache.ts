import type { Clock } from "../clock";

export interface BearerToken {
  readonly value: string;
  readonly renewAt: Date;
}

/** Caches a gateway's bearer token. Concurrent callers share one `createToken` call. */
export function createTokenCache(clock: Clock, createToken: () => Promise<BearerToken>) {
  let cachedToken: BearerToken | null = null;
  let renewal: Promise<string> | null = null;

  async function renewToken(): Promise<string> {
    try {
      cachedToken = await createToken();
      return cachedToken.value;
    } finally {
      renewal = null;
    }
  }

  function getToken(): string | Promise<string> {
    if (cachedToken && clock.getNow() < cachedToken.renewAt) return cachedToken.value;
    return (renewal ??= renewToken());
  }

  return {
    /** Sends a request, and sends it once more with a new token if the first one has expired. */
    async sendAuthorized<Response>(
      sendRequest: (token: string) => Promise<Response>,
      isTokenExpired: (response: Response) => boolean,
    ): Promise<Response> {
      const token = await getToken();
      const response = await sendRequest(token);
      if (!isTokenExpired(response)) return response;
      if (cachedToken?.value === token) cachedToken = null;
      return sendRequest(await getToken());
    },
  };
}
