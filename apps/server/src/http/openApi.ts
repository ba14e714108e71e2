import swagger from "@fastify/swagger";
import { errorResponseSchema } from "@shortbell/shared";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import packageJson from "../../package.json" with { type: "json" };

const SECURITY_SCHEMES = {
  session: { type: "http", scheme: "bearer", description: "The token from POST /auth/sign-in." },
  intakeKey: { type: "http", scheme: "bearer", description: "The server's INTAKE_KEY." },
} as const;

/** Serves `GET /openapi.json`, generated from the schemas of the routes registered afterwards. */
export function registerOpenApi(server: FastifyInstance) {
  server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Shortbell", version: packageJson.version },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform(route) {
      const response = Object.assign({ default: errorResponseSchema }, route.schema.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  server.get("/openapi.json", () => server.swagger());
}

/** Documents `scheme` as required by every route registered on `routes`. */
export function documentSecurityScheme(
  routes: FastifyInstance,
  scheme: keyof typeof SECURITY_SCHEMES,
) {
  routes.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
}
