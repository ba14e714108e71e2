import { z } from "zod";

const MAX_ID_LENGTH = 128;
const MAX_LINE_LENGTH = 500;

/** An opaque id assigned by the web product. It must be usable as a URL path segment. */
export const idSchema = z
  .string()
  .min(1, "must not be empty")
  .max(MAX_ID_LENGTH, `must be at most ${MAX_ID_LENGTH} characters`)
  .refine((id) => !/[\p{Cc}\p{Cs}]/u.test(id), "must not contain control characters")
  .refine((id) => id !== "." && id !== "..", 'must not be "." or ".."');

/** Free text. NUL and unpaired surrogates are removed because PostgreSQL cannot store them. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replaceAll("\0", "").replace(/\p{Cs}/gu, ""))
  .trim();

/** Single-line text, such as a name or a title. */
export const lineSchema = textSchema
  .overwrite((text) => text.replace(/[^\S\u3000]+/g, " "))
  .normalize("NFC")
  .max(MAX_LINE_LENGTH, `must be at most ${MAX_LINE_LENGTH} characters`);

/** A server-assigned decimal id. A later record has a larger value. */
export const sequenceIdSchema = z.string().regex(/^\d{1,15}$/, "must be a decimal id");

/** Accepts addresses in any script, and normalizes case, whitespace and Unicode form. */
export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(320, "must be at most 320 characters")
  .refine(
    (email) => /^[^\s@\p{Cc}\p{Cs}]+@[^\s@.\p{Cc}\p{Cs}]+(\.[^\s@.\p{Cc}\p{Cs}]+)+$/u.test(email),
    "must be an email address",
  );

/** Returns the member of `values` that equals `input`, ignoring case, whitespace and separators. */
export function findEnumValue<Value extends string>(values: readonly Value[], input: unknown) {
  if (typeof input !== "string") return undefined;
  const normalizedInput = normalizeEnumValue(input);
  return values.find((value) => normalizeEnumValue(value) === normalizedInput);
}

/** An enum schema that matches input as `findEnumValue` does. */
export function createEnumSchema<const Value extends string>(values: readonly Value[]) {
  return z.preprocess((input) => findEnumValue(values, input) ?? input, z.enum(values));
}

function normalizeEnumValue(value: string): string {
  return value.toLowerCase().replace(/[\s_-]/g, "");
}
