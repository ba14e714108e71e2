import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { clamp } from "es-toolkit";
import { findChromium } from "../support/chromium";

export default defineConfig({
  globalSetup: "../support/expoCli.ts",
  outputDir: "../../test-results",
  fullyParallel: true,
  // Four workers stay under PostgreSQL's 100 connections.
  workers: clamp(availableParallelism() - 1, 2, 4),
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
});
