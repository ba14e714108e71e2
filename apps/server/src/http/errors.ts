import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly headers: Record<string, string>;

  constructor(statusCode: number, code: string, message: string, headers = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.headers = headers;
  }
}

export function createNotFoundError(entity: string): HttpError {
  return new HttpError(404, "not_found", `The ${entity} does not exist.`);
}

export function handleUnknownRoute(): never {
  throw createNotFoundError("route");
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, headers } = convertToHttpError(error, request);
  const logFields = { method: request.method, route: request.routeOptions.url, statusCode, code };
  if (statusCode === 500) request.log.error({ ...logFields, err: error }, "request failed");
  else request.log.info(logFields, "request rejected");
  void reply.code(statusCode).headers(headers).send({ error: { code, message } });
}

function convertToHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return new HttpError(400, "invalid_request", `${field}: ${issue.message}`);
  }
  if (error.statusCode === 413) {
    const limitMegabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return new HttpError(413, "too_large", `body: must be at most ${limitMegabytes} MB`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, "invalid_request", error.message);
  }
  return new HttpError(500, "internal_error", "The request failed. It is safe to retry.");
}
