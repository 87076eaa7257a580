import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { colors, radii, spacing } from "@/design/tokens";
import { linking } from "@/services/linking";

import mapboxLogo from "../../assets/mapbox-logo.png";

const LINK_HIT_SLOP = { top: 14, bottom: 14 };

/** The logo and the three links that Mapbox's terms require. No link carries a position. */
export function MapboxAttribution({ bottom }) {
  const { t } = useTranslation();
  const links = [
    { label: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
    { label: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
    { label: t("route:map.improve"), url: "https://www.mapbox.com/map-feedback/" }
  ];
  return (
    <View style={[styles.attribution, { bottom }]}>
      <Image source={mapboxLogo} alt="Mapbox" style={styles.logo} />
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <AppPressable
            key={url}
            label={label}
            role="link"
            hitSlop={LINK_HIT_SLOP}
            onPress={() => linking.openUrl(url)}
          >
            <AppText variant="tiny" color="textSecondary" allowFontScaling={false}>
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The Maps SDK draws its own logo in the bottom left corner.
  attribution: {
    position: "absolute",
    left: 76,
    right: spacing.xs,
    alignItems: "flex-end",
    pointerEvents: "box-none"
  },
  logo: { width: 88, height: 23 },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: 6,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.card
  }
});
