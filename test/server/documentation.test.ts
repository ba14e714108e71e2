import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { expect } from "vitest";
import { buildCandidate, getCredentials } from "../support/events";
import { test } from "../support/fixtures";

async function readCodeBlock(page, language) {
  const markdown = await readFile(new URL(`../../docs/${page}`, import.meta.url), "utf8");
  return markdown.split(`\`\`\`${language}\n`)[1].split("```")[0];
}

test("the curl example creates its applicant", async ({ server }) => {
  const env = {
    PATH: process.env.PATH,
    PUBLIC_URL: server.url,
    INTAKE_KEY: server.settings.intakeKey,
  };
  await promisify(execFile)("sh", ["-c", await readCodeBlock("web-product-api.md", "sh")], { env });
  expect(await server.queryRows("select workspace_id, id, name from candidates")).toEqual([
    { workspace_id: "acme", id: "81", name: "Mai Trần" },
  ]);
});

test("the troubleshooting query shows a push's outcome and reason", async ({ server, manager }) => {
  await manager.registerDevice({ token: "not-hexadecimal" });
  await server.intake.sendEvents([buildCandidate()]);
  await server.waitForOutcomes();
  const query = (await readCodeBlock("alerts.md", "sql")).replace(
    "manager@example.com",
    getCredentials().email,
  );
  expect(await server.queryRows(query)).toMatchObject([
    { outcome: "failed", reason: "BadDeviceToken" },
  ]);
});
