import { createPrivateKey } from "node:crypto";
import { accessSync, constants, mkdirSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import { compile as compileProxyAddresses } from "@fastify/proxy-addr";
import { z } from "zod";
import { getErrorSummary } from "./logging";
import type { ApnsSettings } from "./push/apnsGateway";
import type { FcmSettings } from "./push/fcmGateway";
import { StartupError } from "./startupError";

export type Settings = ReturnType<typeof readSettings>;

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http or https URL" })
  .overwrite((url) => url.replace(/\/+$/, ""));

const SECRET_REQUIREMENT = "must be 32 characters or more, for example from `openssl rand -hex 32`";
const secretSchema = z.string(SECRET_REQUIREMENT).min(32, SECRET_REQUIREMENT);

const environmentSchema = z.object({
  DATABASE_URL: z.string("must be a URL such as postgres://localhost/shortbell"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  INTAKE_KEY: secretSchema,
  MEDIA_SIGNING_KEY: secretSchema,
  MEDIA_DIR: z.string("must be the directory for interview audio"),
  TRUST_PROXY: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_SANDBOX_KEY_FILE: z.string().optional(),
  APNS_SANDBOX_KEY_ID: z.string().optional(),
  APNS_URL: httpUrlSchema.default("https://api.push.apple.com"),
  APNS_SANDBOX_URL: httpUrlSchema.default("https://api.sandbox.push.apple.com"),
  FCM_CREDENTIALS_FILE: z.string().optional(),
  FCM_URL: httpUrlSchema.default("https://fcm.googleapis.com"),
});
type Environment = z.infer<typeof environmentSchema>;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url().default("https://oauth2.googleapis.com/token"),
});

/** Validates `variables`, reads the key files they name and creates the media directory. */
export function readSettings(variables: Record<string, string | undefined>) {
  const environment = parseEnvironment(variables);
  return {
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: environment.PUBLIC_URL,
    intakeKey: environment.INTAKE_KEY,
    mediaSigningKey: environment.MEDIA_SIGNING_KEY,
    mediaDirectory: createMediaDirectory(environment.MEDIA_DIR),
    isTrustedProxy: loadSetting("TRUST_PROXY must be a list of addresses or subnets", () =>
      compileProxyAddresses(environment.TRUST_PROXY.split(/\s*,\s*/)),
    ),
    logLevel: environment.LOG_LEVEL,
    apns: readApnsSettings(environment),
    fcm: readFcmSettings(environment),
  };
}

function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const entries = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const [firstIssue, ...otherIssues] = result.error.issues;
  const otherNames = otherIssues.map((issue) => issue.path.join()).join(", ");
  throw new StartupError(
    `${firstIssue?.path.join()} ${firstIssue?.message}.` +
      (otherNames && `\nAlso set ${otherNames}; see docs/running-the-server.md.`),
  );
}

function createMediaDirectory(path: string): string {
  return loadSetting("MEDIA_DIR must be a writable directory", () => {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    accessSync(path, constants.W_OK);
    return resolve(path);
  });
}

function readApnsSettings(
  environment: Environment,
): Record<"production" | "sandbox", ApnsSettings> | null {
  const group = readGroup(environment, [
    "APNS_KEY_FILE",
    "APNS_KEY_ID",
    "APNS_TEAM_ID",
    "APNS_TOPIC",
  ]);
  const sandboxGroup = readGroup(environment, ["APNS_SANDBOX_KEY_FILE", "APNS_SANDBOX_KEY_ID"]);
  if (!group) {
    if (sandboxGroup) throw new StartupError("APNS_SANDBOX_KEY_FILE also requires APNS_KEY_FILE.");
    return null;
  }
  const production = {
    origin: environment.APNS_URL,
    privateKey: readApnsKey("APNS_KEY_FILE", group.APNS_KEY_FILE),
    keyId: group.APNS_KEY_ID,
    teamId: group.APNS_TEAM_ID,
    topic: group.APNS_TOPIC,
  };
  const sandboxKey = sandboxGroup && {
    privateKey: readApnsKey("APNS_SANDBOX_KEY_FILE", sandboxGroup.APNS_SANDBOX_KEY_FILE),
    keyId: sandboxGroup.APNS_SANDBOX_KEY_ID,
  };
  return {
    production,
    sandbox: { ...production, ...sandboxKey, origin: environment.APNS_SANDBOX_URL },
  };
}

function readApnsKey(name: string, path: string) {
  return loadSetting(`${name} must be the path of Apple's .p8 key`, () =>
    parsePrivateKey(readFileSync(path, "utf8"), "ec"),
  );
}

function readFcmSettings({
  FCM_CREDENTIALS_FILE: path,
  FCM_URL: origin,
}: Environment): FcmSettings | null {
  if (path === undefined) return null;
  return loadSetting("FCM_CREDENTIALS_FILE must be the path of a service-account JSON file", () => {
    const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
    const account = serviceAccountSchema.safeParse(json).data;
    if (!account) throw new Error("project_id, client_email or private_key is missing");
    return {
      origin,
      projectId: account.project_id,
      clientEmail: account.client_email,
      privateKey: parsePrivateKey(account.private_key, "rsa"),
      tokenUrl: account.token_uri,
    };
  });
}

function parsePrivateKey(pem: string, expectedType: "ec" | "rsa") {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType === expectedType) return key;
  throw new Error(`key type is ${key.asymmetricKeyType}, expected ${expectedType}`);
}

/** Reads variables that must be set together. Returns null when none is set. */
function readGroup<Name extends keyof Environment>(environment: Environment, names: Name[]) {
  const missingNames = names.filter((name) => environment[name] === undefined);
  if (missingNames.length === names.length) return null;
  if (missingNames.length === 0) return environment as Record<Name, string>;
  throw new StartupError(`Set ${missingNames.join(", ")}, or unset all of ${names.join(", ")}.`);
}

function loadSetting<Value>(requirement: string, load: () => Value): Value {
  try {
    return load();
  } catch (error) {
    throw new StartupError(`${requirement}: ${getErrorSummary(error)}.`);
  }
}
