import { type AnyPgColumn, bigint, timestamp } from "drizzle-orm/pg-core";

/** A surrogate primary key. The web product's `id` is unique only within a workspace. */
export function defineKey() {
  return bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity();
}

/** A required foreign key whose row is deleted with its parent. */
export function defineParentKey(getParentColumn: () => AnyPgColumn) {
  return bigint({ mode: "number" }).notNull().references(getParentColumn, { onDelete: "cascade" });
}

export function defineTimestamp() {
  return timestamp({ withTimezone: true });
}
