export { JobsScreen as default } from "@shortbell/app/screens/JobsScreen";
