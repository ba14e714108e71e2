export { TabsLayout as default } from "@shortbell/app/screens/TabsLayout";
