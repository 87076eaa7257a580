import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useFeatureState } from "@/runtime/runtime-context";

/** Opens Sign-in once for each session that the server stops accepting. */
export function SessionExpiryRedirect() {
  const router = useRouter();
  const isSessionExpired = useFeatureState("account", (state) => state.isSessionExpired);

  useEffect(() => {
    if (isSessionExpired) router.navigate("/sign-in");
  }, [isSessionExpired, router]);

  return null;
}
