import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { RowDividerContext } from "@/components/list-card";
import { colors, durations, radii, sizes, spacing } from "@/design/tokens";

/**
 * A bottom sheet. Back, the backdrop and the close button call `onClose`. `children` mount when
 * it opens. With `isScrollable` false it takes the full height, for a child that scrolls itself.
 */
export function Sheet({
  isVisible,
  onClose,
  title,
  description,
  footer,
  isScrollable = true,
  children
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : durations.slow;
  const body = (
    <RowDividerContext value={false}>
      {Boolean(description) && <AppText color="textSecondary">{description}</AppText>}
      {children}
    </RowDividerContext>
  );

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      customBackdrop={<Backdrop onPress={onClose} />}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.md }
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t("common:action.close")}
              variant="ghost"
              color="textMuted"
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {body}
            </ScrollView>
          ) : (
            <View style={[styles.fill, styles.body]}>{body}</View>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The default backdrop is an unlabelled TalkBack stop. The close button has the same action. */
function Backdrop({ onPress }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  modal: { margin: 0 },
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none"
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface
  },
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.xs
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  body: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xxs },
  footer: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: sizes.screenMargin }
});
