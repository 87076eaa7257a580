import { Redirect, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { NoticeToast } from "@/components/notice-toast";
import { useFeatureState } from "@/runtime/runtime-context";
import { BlockedStopSheet } from "@/screens/shell/blocked-stop-sheet";
import { useStackOptions } from "@/screens/shell/use-stack-options";
import { SessionExpiryRedirect } from "@/screens/sign-in/session-expiry-redirect";

export function RootLayout() {
  const stackOptions = useStackOptions();
  const isOnboarded = useFeatureState("settings", (settings) => settings.hasCompletedOnboarding);

  // Covers every route, including those that are not listed below.
  function requireOnboarding({ route, children }) {
    return isOnboarded || route.name === "onboarding" ? children : <Redirect href="/onboarding" />;
  }

  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={stackOptions} screenLayout={requireOnboarding}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <SessionExpiryRedirect />
      <BlockedStopSheet />
      <NoticeToast />
    </>
  );
}
