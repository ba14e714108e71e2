export { RootLayout as default } from "@shortbell/app/screens/RootLayout";
export { ErrorScreen as ErrorBoundary } from "@shortbell/app/screens/ErrorScreen";
