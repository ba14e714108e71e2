import fc from "fast-check";
import { expect, test } from "vitest";
import { emailSchema, idSchema, lineSchema } from "./valueSchemas";

test.for([
  ["  Mai.Tran@Example.COM\n", "mai.tran@example.com"],
  ["ｍａｉ＠ｅｘａｍｐｌｅ．ｃｏｍ", "mai@example.com"],
  ["Jose\u0301@example.com", "josé@example.com"],
  ["用户@例子.中国", "用户@例子.中国"],
])("email %j is normalized to %j", ([input, expected]) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

test.for(["", "mai", "mai@", "mai@example", "mai tran@example.com"])(
  "%j is not an email",
  (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  },
);

test("a line loses NUL, unpaired surrogates and line breaks", () => {
  expect(lineSchema.parse(" Mai\0\r\n Tran\ud800 😀")).toBe("Mai Tran 😀");
});

test("every accepted id survives a round trip through a URL path", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[./%2e?#]{1,4}$/)),
      (id) => {
        fc.pre(idSchema.safeParse(id).success);
        const { pathname } = new URL(`https://example.com/jobs/${encodeURIComponent(id)}`);
        expect(decodeURIComponent(pathname.slice("/jobs/".length))).toBe(id);
      },
    ),
  );
});
