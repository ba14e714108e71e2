import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "{apps,packages,dev}/**/*.test.ts",
      "test/{server,gateways,state,contract,release}/**/*.test.ts",
    ],
    setupFiles: ["test/support/configurePropertyTests.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Each worker runs up to two servers; four workers stay under PostgreSQL's 100 connections.
    maxWorkers: 4,
  },
});
