export { AccountScreen as default } from "@shortbell/app/screens/AccountScreen";
