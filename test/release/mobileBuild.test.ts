import { cp, mkdir, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { SAMPLE_LOGIN } from "@shortbell/dev/sample/logins";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { runExpo } from "../support/expoCli";
import { PROJECT_DIRECTORY } from "../support/serverProcess";

const MOBILE_DIRECTORY = join(PROJECT_DIRECTORY, "apps/mobile");
const BUILD_SETTINGS = {
  SHORTBELL_API_URL: "https://shortbell.example",
  SHORTBELL_IOS_BUNDLE_ID: "com.example.shortbell",
  SHORTBELL_ANDROID_PACKAGE: "com.example.shortbell",
};

// Inside the repository, so that the copied project resolves node_modules.
let outputDirectory;
beforeAll(async () => {
  await mkdir(join(PROJECT_DIRECTORY, ".cache"), { recursive: true });
  outputDirectory = await mkdtemp(join(PROJECT_DIRECTORY, ".cache/release-"));
});
afterAll(() => rm(outputDirectory, { recursive: true }));

test.for([
  ["", /SHORTBELL_API_URL is not set/],
  ["http://shortbell.example", /must be an https URL/],
])("a build refuses the API address %j", async ([apiUrl, expectedError]) => {
  await expect(
    runExpo(MOBILE_DIRECTORY, ["config"], { ...BUILD_SETTINGS, SHORTBELL_API_URL: apiUrl }),
  ).rejects.toThrow(expectedError);
});

test.for(["ios", "android"])(
  "the %s bundle has the real adapters and nothing from dev/ or test/",
  { timeout: 600_000 },
  async (platform) => {
    const exportDirectory = join(outputDirectory, platform);
    await runExpo(
      MOBILE_DIRECTORY,
      [
        "export",
        "--platform",
        platform,
        "--no-bytecode",
        "--no-minify",
        "--source-maps",
        "--output-dir",
        exportDirectory,
      ],
      BUILD_SETTINGS,
    );
    const mapPath = (await readdir(exportDirectory, { recursive: true })).find((path) =>
      path.endsWith(".map"),
    );
    const sourceMapJson = await readFile(join(exportDirectory, mapPath), "utf8");
    const ownSources = JSON.parse(sourceMapJson).sources.filter(
      (source) => /\.tsx?$/.test(source) && !source.includes("node_modules"),
    );

    expect(ownSources).toContain("/packages/app/src/services/pushService.ts");
    expect(
      ownSources.filter(
        (source) => !/^\/(apps\/mobile|packages)\//.test(source) || source.includes(".test."),
      ),
    ).toEqual([]);
    expect(sourceMapJson.includes(SAMPLE_LOGIN.email)).toBe(false);
  },
);

describe("expo prebuild", () => {
  const readGeneratedFile = (path) => readFile(join(outputDirectory, "project", path), "utf8");

  beforeAll(async () => {
    const projectCopy = join(outputDirectory, "project");
    for (const path of ["package.json", "app.json", "app.config.ts", "assets"])
      await cp(join(MOBILE_DIRECTORY, path), join(projectCopy, path), { recursive: true });
    await runExpo(projectCopy, ["prebuild", "--no-install"], BUILD_SETTINGS);
  }, 300_000);

  test("iOS has the push entitlement", async () => {
    expect(await readGeneratedFile("ios/Shortbell/Shortbell.entitlements")).toContain(
      "<key>aps-environment</key>",
    );
  });

  test("iOS asks for no protected resource", async () => {
    expect(await readGeneratedFile("ios/Shortbell/Info.plist")).not.toMatch(/UsageDescription/);
  });

  test("Android requests only the permissions that the app uses", async () => {
    const manifest = await readGeneratedFile("android/app/src/main/AndroidManifest.xml");
    const permissions = [
      ...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g),
    ].filter(([tag]) => !tag.includes('tools:node="remove"'));
    expect(permissions.map(([, name]) => name)).toEqual([
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
  });

  test("acceptance check 6: both platforms are configured for background audio", async () => {
    expect(await readGeneratedFile("ios/Shortbell/Info.plist")).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
    expect(await readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
      'android:foregroundServiceType="mediaPlayback"',
    );
  });

  test("both platforms register the shortbell scheme", async () => {
    expect(await readGeneratedFile("ios/Shortbell/Info.plist")).toContain(
      "<string>shortbell</string>",
    );
    expect(await readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
      'android:scheme="shortbell"',
    );
  });
});
