import { useFeatureState } from "@/runtime/runtime-context";

/**
 * The missing permissions in order of importance: "accessibility" (off, or without consent) or
 * "connection" (on in system settings but not connected), then "overlay" and "location".
 */
export function useMissingPermissions() {
  const hasConsent = useFeatureState("settings", (settings) => settings.hasAccessibilityConsent);
  const isEnabled = useFeatureState("deviceStatus", (status) => status.isAccessibilityEnabled);
  const isConnected = useFeatureState("deviceStatus", (status) => status.isAccessibilityConnected);
  const canDrawOverlays = useFeatureState("deviceStatus", (status) => status.canDrawOverlays);
  const locationPermission = useFeatureState("deviceStatus", (status) => status.locationPermission);

  const missingPermissions = [];
  if (!hasConsent || !isConnected) {
    missingPermissions.push(hasConsent && isEnabled ? "connection" : "accessibility");
  }
  if (!canDrawOverlays) missingPermissions.push("overlay");
  if (locationPermission !== "granted") missingPermissions.push("location");
  return missingPermissions;
}

/**
 * The missing permissions that this phone's mode depends on. A navigation phone reads no delivery
 * app and detects no arrival, so it needs accessibility only for auto-start.
 */
export function useMissingRequiredPermissions() {
  const missingPermissions = useMissingPermissions();
  const isNavigationPhone = useFeatureState("settings", (state) => state.phoneMode === "dual_nav");
  const autoStart = useFeatureState("settings", (state) => state.autoStart);
  if (!isNavigationPhone) return missingPermissions;
  return missingPermissions.filter(
    (permission) => permission === "overlay" || (autoStart && permission !== "location")
  );
}
