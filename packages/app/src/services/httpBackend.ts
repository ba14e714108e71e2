import { errorResponseSchema, SECOND_MS } from "@shortbell/shared";
import axios, { type AxiosRequestConfig, isAxiosError } from "axios";
import { ApiError, type Backend, getErrorStatus } from "../ports";
import { readEventStream, type StreamingFetch } from "./eventStream";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const CANDIDATE_LIST_TIMEOUT_MS = 60 * SECOND_MS;

export function createHttpBackend(baseUrl: string, streamingFetch: StreamingFetch): Backend {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await client.request<Body>(config)).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const message = errorResponseSchema.safeParse(error.response?.data).data?.error.message;
      throw new ApiError(error.response?.status || null, message ?? error.message);
    }
  }

  return {
    signIn: (credentials) =>
      sendRequest({ method: "POST", url: "/auth/sign-in", data: credentials }),

    async signOut(sessionToken) {
      const headers = createAuthorizationHeader(sessionToken);
      await sendRequest({ method: "DELETE", url: "/devices", headers });
      await sendRequest({ method: "POST", url: "/auth/sign-out", headers, data: {} });
    },

    createApi(sessionToken, onUnauthorized) {
      const headers = createAuthorizationHeader(sessionToken);

      function handleError(error: unknown): never {
        if (getErrorStatus(error) === 401) onUnauthorized();
        throw error;
      }
      const get = <Body>(url: string, config?: AxiosRequestConfig) =>
        sendRequest<Body>({ url, headers, ...config }).catch(handleError);
      const post = <Body>(url: string, data: object) =>
        sendRequest<Body>({ method: "POST", url, headers, data }).catch(handleError);
      const put = <Body>(url: string, data: object) =>
        sendRequest<Body>({ method: "PUT", url, headers, data }).catch(handleError);

      return {
        listJobs: () => get("/jobs"),
        markJobSeen: (id) => post(`${getJobPath(id)}/seen`, {}),
        setJobStatus: (id, status) => post(`${getJobPath(id)}/status`, { status }),
        listCandidates: (id) =>
          get(`${getJobPath(id)}/candidates`, { timeout: CANDIDATE_LIST_TIMEOUT_MS }),
        getCandidateDetail: (id) => get(getCandidatePath(id)),
        getCandidateSummary: (id) => get(`${getCandidatePath(id)}/summary`),
        getInterview: (id) => get(`${getCandidatePath(id)}/interview`),
        moveCandidate: (id, request) => post(`${getCandidatePath(id)}/stage`, request),
        setStar: (id, starred) => put(`${getCandidatePath(id)}/star`, { starred }),
        listAlerts: (params) => get("/alerts", { params }),
        markAlertsRead: (request) => post("/alerts/read", request),
        getPreferences: () => get("/prefs"),
        updatePreferences: (patch) => put("/prefs", patch),
        registerDevice: (registration) => put("/devices", registration),
        sendTestPush: () => post("/devices/test", {}),
        streamEvents: (subscriber) =>
          readEventStream(
            streamingFetch,
            client.getUri({ url: "/events" }),
            headers,
            subscriber,
          ).catch(handleError),
      };
    },
  };
}

function createAuthorizationHeader(sessionToken: string) {
  return { authorization: `Bearer ${sessionToken}` };
}

function getJobPath(jobId: string): string {
  return `/jobs/${encodeURIComponent(jobId)}`;
}

function getCandidatePath(candidateId: string): string {
  return `/candidates/${encodeURIComponent(candidateId)}`;
}
