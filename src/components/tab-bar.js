import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { GradientFill } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { TAB_BAR_MARGIN } from "@/components/use-bottom-clearance";
import { colors, gradients, radii, shadows, sizes, spacing, tones } from "@/design/tokens";

// By route name, in display order.
const TAB_ICONS = {
  index: House,
  route: Route,
  ledger: Wallet,
  stickers: Layers,
  settings: Settings
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const tabNames = Object.keys(TAB_ICONS).filter((name) => state.routeNames.includes(name));
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + TAB_BAR_MARGIN }]}>
      <GradientFill colors={gradients.bottomFade} direction="down" />
      <View role="tablist" style={styles.bar}>
        {tabNames.map((name) => (
          <Tab
            key={name}
            icon={TAB_ICONS[name]}
            label={t(`common:tab.${name}`)}
            isSelected={state.routes[state.index].name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ icon, label, isSelected, onPress }) {
  const color = isSelected ? "accent" : "textMuted";
  return (
    <AppPressable
      label={label}
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon icon={icon} size={22} color={colors[color]} />
      <AppText
        variant="tiny"
        color={color}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none"
  },
  bar: {
    flexDirection: "row",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    height: sizes.tabBar,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 3, borderRadius: 18 },
  selectedTab: { backgroundColor: tones.info.fill }
});
