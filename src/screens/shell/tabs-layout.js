import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "@/components/tab-bar";
import { HasTabBarContext } from "@/components/use-bottom-clearance";
import { colors } from "@/design/tokens";

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

export function TabsLayout() {
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
        <Tabs.Screen name="index" />
      </Tabs>
    </HasTabBarContext>
  );
}
