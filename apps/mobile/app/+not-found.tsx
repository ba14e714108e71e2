export { NotFoundScreen as default } from "@shortbell/app/screens/NotFoundScreen";
