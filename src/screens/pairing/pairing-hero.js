import Navigation from "lucide-react-native/icons/navigation";
import Smartphone from "lucide-react-native/icons/smartphone";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { IconTile } from "@/components/icon-tile";
import { spacing, tones } from "@/design/tokens";

const SHORT_WINDOW_HEIGHT = 720;
const DOT_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/**
 * The two phones above a heading.
 *
 * @param {object} props
 * @param {{ delivery?: string, nav?: string }} props.phoneTones Neutral where absent.
 * @param {import("react").ComponentType} [props.linkIcon] Drawn between the phones.
 */
export function PairingHero({ heading, phoneTones, linkTone = "premium", linkIcon, children }) {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const tileSize = isShort ? 52 : 76;
  const dotStyle = [styles.dot, { backgroundColor: tones[linkTone].border }];

  return (
    <View style={[styles.hero, isShort && styles.shortHero]}>
      <View aria-hidden style={styles.phones}>
        <IconTile icon={Smartphone} tone={phoneTones.delivery ?? "neutral"} size={tileSize} />
        <View style={styles.link}>
          {DOT_INDEXES.map((index) =>
            linkIcon && index === 3 ? (
              <IconTile key={index} icon={linkIcon} tone={linkTone} size={32} />
            ) : (
              <View key={index} style={dotStyle} />
            )
          )}
        </View>
        <IconTile icon={Navigation} tone={phoneTones.nav ?? "neutral"} size={tileSize} />
      </View>
      <AppText role="heading" aria-live="polite" variant="heading" align="center">
        {heading}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.lg, paddingTop: 44, paddingBottom: spacing.md },
  shortHero: { gap: spacing.sm, paddingTop: spacing.xxs, paddingBottom: spacing.xxs },
  phones: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  link: { flexDirection: "row", alignItems: "center", gap: 5 },
  dot: { width: 4, height: 4, borderRadius: 2 }
});
