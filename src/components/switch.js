import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppPressable } from "@/components/app-pressable";
import { ListRow } from "@/components/list-row";
import { colors, durations, radii, sizes } from "@/design/tokens";

const THUMB_TRAVEL = 20;

/** The drawing of a switch, for a parent that is itself the control. */
export function SwitchIndicator({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.normal }) }]
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

export function Switch({ isOn, onChange, ...pressableProps }) {
  return (
    <AppPressable
      {...pressableProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchIndicator isOn={isOn} />
    </AppPressable>
  );
}

/** A `ListRow` whose whole area toggles. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track
  },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.white }
});
