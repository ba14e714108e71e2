import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../components/shell/TabBar";
import { useTargetNavigation } from "../hooks/useTargetNavigation";

export function TabsLayout() {
  useTargetNavigation();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
