import { Stack } from "expo-router";

import { useStackOptions } from "@/screens/shell/use-stack-options";

export function OnboardingLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
