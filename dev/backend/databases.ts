import { createConnectionError, createPool } from "@shortbell/server/db/database";
import pg from "pg";

const SERVER_URL = process.env.DATABASE_URL || "postgres://127.0.0.1:5432/postgres";

/** The URL of database `name` on the PostgreSQL server that DATABASE_URL identifies. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Creates database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery("select from pg_database where datname = $1", [name]);
  if (!rowCount)
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function runAdminQuery(text: string, values: unknown[] = []) {
  const pool = createPool(getDatabaseUrl("postgres"));
  try {
    return await pool.query(text, values);
  } catch (error) {
    throw createConnectionError(error);
  } finally {
    await pool.end();
  }
}
