import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

/** A Fastify instance whose routes are validated and typed by zod schemas. */
export type Routes = Parameters<FastifyPluginAsyncZod>[0];

export const NO_CONTENT = { 204: z.undefined().describe("No content") };

/** Returns an empty string when the request has no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return /^bearer +(.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
}
