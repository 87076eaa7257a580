import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";

export function isNavigationPackage(packageName) {
  return Object.values(NAVIGATION_APP_PACKAGES).flat().includes(packageName);
}
