import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { IconTile } from "@/components/icon-tile";
import { RowDividerContext } from "@/components/list-card";
import { Pill } from "@/components/pill";
import { useHasRoomForIcons } from "@/components/use-has-room-for-icons";
import { colors, spacing } from "@/design/tokens";

/**
 * @param {object} props With `onPress`, other props go to `AppPressable`.
 * @param {import("react").ReactNode} [props.leading] Drawn before the icon tile.
 * @param {{ label: string, tone?: string }} [props.pill]
 * @param {import("react").ReactNode} [props.trailing] Drawn after `value` and `pill`.
 * @param {boolean} [props.hasDivider] For rows outside a `ListGroup`, such as in a FlashList.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = "textMuted",
  value,
  valueColor = "textSecondary",
  valueVariant = "body",
  pill,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  hasDivider,
  style,
  ...pressableProps
}) {
  const hasRoomForIcons = useHasRoomForIcons();
  const isInGroup = useContext(RowDividerContext);
  const rowStyle = [styles.row, (hasDivider ?? isInGroup) && styles.divider, style];
  const content = (
    <>
      {leading}
      {icon && hasRoomForIcons && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="row" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {pill && <Pill {...pill} />}
      </View>
      {value != null && (
        <AppText variant={valueVariant} color={valueColor} align="right" style={styles.value}>
          {value}
        </AppText>
      )}

      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={18} color={colors.textMuted} style={styles.chevron} />
      )}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  const label = [title, subtitle, value, pill?.label].filter(Boolean).join(", ");
  return (
    <AppPressable label={label} {...pressableProps} onPress={onPress} style={rowStyle}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: 10
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  // The pill moves under the texts when it would leave them less than `flexBasis`.
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
    rowGap: 6
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 108, gap: 1 },
  value: { maxWidth: "50%" },
  chevron: { marginLeft: -spacing.xxs }
});
