import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming
} from "react-native-reanimated";

import { durations } from "@/design/tokens";
import { useRuntime } from "@/runtime/runtime-context";

const PressableView = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;

/**
 * The base of every control. `label` is required: TalkBack reads it. An exception or rejection
 * in `onPress` is reported instead of ending the process. `isBusy` ignores presses without dimming
 * the content. Other props go to `Pressable`.
 */
export function AppPressable({
  label,
  role = "button",
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const { withErrorReporting } = useRuntime();
  const scaleReduction = useReducedMotion() ? 0 : 0.02;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }]
  }));

  const handlePress = withErrorReporting(() => {
    // A device without haptic feedback must still run `onPress`.
    performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(() => {});
    return onPress();
  });

  return (
    <PressableView
      {...props}
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void handlePress()}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.normal }))}
      style={[style, feedbackStyle]}
    />
  );
}
