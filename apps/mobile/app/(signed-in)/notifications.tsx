export { NotificationsScreen as default } from "@shortbell/app/screens/NotificationsScreen";
