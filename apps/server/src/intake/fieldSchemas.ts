import { parseOptions as parseArgon2Hash } from "@node-rs/argon2";
import { idSchema, lineSchema } from "@shortbell/shared";
import { attempt } from "es-toolkit";
import { z } from "zod";

/** Bounds the memory and time that verifying one password can take. */
const MAX_ARGON2_MEMORY_KIB = 1024 * 1024;
const MAX_ARGON2_PASSES = 20;
const MAX_INT32 = 2 ** 31 - 1;

export const externalIdSchema = z
  .union(
    [z.string(), z.int("must be below 2^53; send a larger id as a string")],
    "must be a string or an integer",
  )
  .transform(String)
  .pipe(idSchema);

export const nameSchema = lineSchema.min(1, "must not be empty");

/** An offset or duration in milliseconds. Fractions are rounded. */
export const millisecondsSchema = allowDecimalString(
  z.number().min(0).max(MAX_INT32).overwrite(Math.round),
);

export const dateTimeSchema = z
  .preprocess(
    (input) => (typeof input === "string" ? normalizeDateTime(input) : input),
    z.iso.datetime({
      offset: true,
      error: "must be an RFC 3339 time with a zone, such as 2027-01-09T14:30:00Z",
    }),
  )
  .transform((dateTime) => new Date(dateTime))
  .refine(
    (date) => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9999,
    "must be between the years 1970 and 9999",
  );

export const passwordHashSchema = z
  .string()
  .trim()
  .refine(
    isSupportedPasswordHash,
    `must be an Argon2id PHC string with m <= ${MAX_ARGON2_MEMORY_KIB} and t <= ${MAX_ARGON2_PASSES}`,
  );

/** Some serializers write decimals as strings, such as "0.35". */
export function allowDecimalString(schema: z.ZodNumber) {
  return z.preprocess(
    (input) =>
      typeof input === "string" && /^\s*-?\d+(\.\d+)?\s*$/.test(input) ? Number(input) : input,
    schema,
  );
}

/** An optional field for which a blank string means null. */
export function allowBlank<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess(
      (input) => (typeof input === "string" && input.trim() === "" ? null : input),
      schema.nullable(),
    )
    .optional();
}

/** An array whose length is checked before its items are parsed, so that it is rejected quickly. */
export function createBoundedArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
) {
  return z.preprocess((input, context) => {
    if (Array.isArray(input) && input.length > maxLength)
      context.addIssue(`must have at most ${maxLength} items`);
    return input;
  }, z.array(itemSchema).max(maxLength));
}

/** Rewrites lower case, a space separator, a leap second and a short offset to ISO 8601 form. */
function normalizeDateTime(dateTime: string): string {
  return dateTime
    .trim()
    .toUpperCase()
    .replace(" ", "T")
    .replace(/(?<=T\d\d:\d\d):60/, ":59")
    .replace(
      /(?<=:\d\d(?:\.\d+)?) ?([+-]\d\d):?(\d\d)?$/,
      (_match, hours, minutes = "00") => `${hours}:${minutes}`,
    );
}

function isSupportedPasswordHash(passwordHash: string): boolean {
  const [, options] = attempt(() => parseArgon2Hash(passwordHash));
  return (
    passwordHash.startsWith("$argon2id$") &&
    options !== null &&
    options.memoryCost <= MAX_ARGON2_MEMORY_KIB &&
    options.timeCost <= MAX_ARGON2_PASSES
  );
}
