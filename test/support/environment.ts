import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dropDatabase, ensureDatabase } from "@shortbell/dev/backend/databases";
import { createPool } from "@shortbell/server/db/database";
import { noop } from "es-toolkit";

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/** An empty database, a temporary directory and the server settings that use them. */
export async function createTestEnvironment() {
  const databaseName = `shortbell_test_${randomBytes(6).toString("hex")}`;
  const directory = await mkdtemp(join(tmpdir(), "shortbell-test-"));
  const variables = {
    DATABASE_URL: await ensureDatabase(databaseName),
    PORT: "0",
    PUBLIC_URL: "https://shortbell.example",
    INTAKE_KEY: randomBytes(32).toString("hex"),
    MEDIA_SIGNING_KEY: randomBytes(32).toString("hex"),
    MEDIA_DIR: join(directory, "media"),
  };
  // Fault tests terminate this pool's idle connections too.
  const pool = createPool(variables.DATABASE_URL).on("error", noop);

  return {
    databaseName,
    directory,
    variables,
    async queryRows(text: string, values: unknown[] = []) {
      return (await pool.query(text, values)).rows;
    },
    async dispose() {
      await pool.end();
      await dropDatabase(databaseName);
      await rm(directory, { recursive: true });
    },
  };
}
