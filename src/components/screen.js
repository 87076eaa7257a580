import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GradientFill } from "@/components/gradient-fill";
import { PermissionBanner } from "@/components/permission-banner";
import { ScreenBackground } from "@/components/screen-background";
import { useBottomClearance } from "@/components/use-bottom-clearance";
import { colors, gradients, sizes, spacing } from "@/design/tokens";

/**
 * The frame of a screen. `header`, the permission banner and `footer` stay pinned while
 * `children` scroll. With `isScrollable` false, the child that scrolls pads its own content with
 * `sizes.screenMargin` and `useBottomClearance()`.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasPermissionBanner = true,
  scrollRef,
  contentStyle,
  children
}) {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const contentPadding = { paddingBottom: footer ? spacing.md : bottomClearance };

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenBackground />
      {/* An edge-to-edge Android window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          {header}
          {hasPermissionBanner && <PermissionBanner />}
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentPadding, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.footer, { paddingBottom: bottomClearance }]}>
            <View style={styles.footerFade}>
              <GradientFill colors={gradients.bottomFade} direction="down" />
            </View>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { flex: 1, width: "100%", maxWidth: sizes.contentMaxWidth },
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xxs
  },
  footerFade: {
    position: "absolute",
    top: -spacing.md,
    left: 0,
    right: 0,
    height: 2 * spacing.md,
    pointerEvents: "none"
  },
  footer: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs }
});
