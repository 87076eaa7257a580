export { RenderErrorScreen as ErrorBoundary } from "@/screens/shell/render-error-screen";
export { RootLayout as default } from "@/screens/shell/root-layout";

// A screen opened by a deep link returns to the tabs.
export const unstable_settings = { anchor: "(tabs)" };
