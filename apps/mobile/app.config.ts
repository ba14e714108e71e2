import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the owner's build settings, from environment variables, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: { apiUrl: readApiUrl() },
    ios: { ...config.ios, bundleIdentifier: readSetting("SHORTBELL_IOS_BUNDLE_ID") },
    android: {
      ...config.android,
      package: readSetting("SHORTBELL_ANDROID_PACKAGE"),
      googleServicesFile: process.env.SHORTBELL_GOOGLE_SERVICES_FILE,
    },
  };
}

function readApiUrl(): string {
  const apiUrl = readSetting("SHORTBELL_API_URL");
  if (URL.parse(apiUrl)?.protocol !== "https:")
    throw new Error(`SHORTBELL_API_URL must be an https URL, but is "${apiUrl}".`);
  return apiUrl;
}

function readSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`${name} is not set. See docs/building-for-phones.md.`);
  return value;
}
