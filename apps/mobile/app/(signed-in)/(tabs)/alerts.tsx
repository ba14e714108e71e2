export { AlertsScreen as default } from "@shortbell/app/screens/AlertsScreen";
