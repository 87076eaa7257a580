import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/design/tokens";

export const TAB_BAR_MARGIN = spacing.sm;

export const HasTabBarContext = createContext(false);

/** The bottom padding that keeps content clear of the system bar and the floating tab bar. */
export function useBottomClearance() {
  const tabBarHeight = useContext(HasTabBarContext) ? sizes.tabBar + TAB_BAR_MARGIN : 0;
  return useSafeAreaInsets().bottom + tabBarHeight + spacing.md;
}
