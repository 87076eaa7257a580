import { useReducedMotion } from "react-native-reanimated";

import { colors } from "@/design/tokens";

export function useStackOptions() {
  return {
    headerShown: false,
    animation: useReducedMotion() ? "none" : "default",
    contentStyle: { backgroundColor: colors.background }
  };
}
