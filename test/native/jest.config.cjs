const { resolve } = require("node:path");

const PROJECT_DIRECTORY = resolve(__dirname, "../..");

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: PROJECT_DIRECTORY,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.ts"],
    setupFiles: ["<rootDir>/test/native/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/native/restoreLinkEvents.ts"],
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        {
          configFile: require.resolve("@shortbell/mobile/babel.config"),
          caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: ["/node_modules/(?!(@?react-native|@?expo|standard-navigation))"],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
