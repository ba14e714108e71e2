export { SignedInLayout as default } from "@shortbell/app/screens/SignedInLayout";

export const unstable_settings = { anchor: "(tabs)" };
