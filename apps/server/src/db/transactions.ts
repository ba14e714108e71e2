import { drizzle } from "drizzle-orm/node-postgres";
import type { Database, Transaction } from "./database";

/** For each pool and lock name, the completion of the last transaction that requested the lock. */
const lockQueues = new WeakMap<Database, Map<string, Promise<unknown>>>();

/**
 * Runs `operation` in a transaction that holds the lock `lockName`. Callers in one process queue
 * before taking a connection, so that one busy lock cannot occupy the whole pool.
 */
export async function runLockedTransaction<Result>(
  database: Database,
  lockName: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const queues = lockQueues.get(database) ?? new Map<string, Promise<unknown>>();
  lockQueues.set(database, queues);
  const result = Promise.allSettled([queues.get(lockName)]).then(() =>
    runTransaction(database, lockName, operation),
  );
  queues.set(lockName, result);
  try {
    return await result;
  } finally {
    if (queues.get(lockName) === result) queues.delete(lockName);
  }
}

/** Acquires an exclusive lock on `name`, held until the transaction ends. */
export async function acquireLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.$client.query("select pg_advisory_xact_lock(hashtextextended($1, 0))", [name]);
}

async function runTransaction<Result>(
  database: Database,
  lockName: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = drizzle({ client, casing: "snake_case" });
    await Promise.all([client.query("begin"), acquireLock(transaction, lockName)]);
    const result = await operation(transaction);
    await client.query("commit");
    client.release();
    return result;
  } catch (error) {
    // A failed rollback means that the connection is unusable; `release(true)` discards it.
    await client.query("rollback").then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
