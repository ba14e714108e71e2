export { SignInScreen as default } from "@shortbell/app/screens/SignInScreen";
