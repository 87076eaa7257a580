import { ExpoRoot } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useStore } from "zustand";

import { AppProviders } from "@/components/app-providers";

preventAutoHideAsync();

/** Keeps the splash image until stored state is loaded. app.config.js embeds the fonts. */
export function Root({ runtime }) {
  const isStarted = useStore(runtime.lifecycleStore, (state) => state.isStarted);

  useEffect(() => {
    if (isStarted) hide();
  }, [isStarted]);

  if (!isStarted) return null;
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={require.context("./app", true, /^(?!.*__tests__).*\.js$/)} />
    </AppProviders>
  );
}
