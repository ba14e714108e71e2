import type { FastifyInstance } from "fastify";

/** Fastify's JSON parser, except that an empty body is no error: many clients always set the type. */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser("remove", "remove");
  server.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}
