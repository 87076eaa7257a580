import { useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Defs, LinearGradient, Stop } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { colors, gradients } from "@/design/tokens";

export function GoalRing({ percent, size }) {
  const { t } = useTranslation();
  const gradientId = useId();

  // `renderCap` is the only way to add an element to the ring's SVG.
  const renderGradient = () => (
    <Defs>
      <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={size}>
        <Stop offset={0} stopColor={gradients.brand[0]} />
        <Stop offset={1} stopColor={colors.accent} />
      </LinearGradient>
    </Defs>
  );

  return (
    <View accessible role="img" aria-label={t("ledger:summary.goalProgress", { percent })}>
      <CircularProgress
        size={size}
        width={size / 9}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={percent >= 100 ? colors.success : `url(#${gradientId})`}
        backgroundColor={colors.track}
        renderCap={renderGradient}
      >
        {() => (
          <AppText
            variant={size >= 100 ? "heading" : "label"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {percent}%
          </AppText>
        )}
      </CircularProgress>
    </View>
  );
}
