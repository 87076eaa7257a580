import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, shadows, spacing } from "@/design/tokens";

import { DEFAULT_DISPLAY } from "../simulator/screens/layout-screen";
import { ControlPanel } from "./controls/control-panel";
import { PhoneProvider } from "./phone-context";
import { PHONE_STARTED_EVENT } from "./start-preview-phone";

const BEZEL_WIDTH = 8;

/**
 * The layout for a wide window. The phone is an iframe, so that the app's window size and its
 * modals end at the phone's edges.
 */
export function Workbench() {
  const [phone, setPhone] = useState(null);

  useEffect(() => {
    const handlePhoneStart = (event) => setPhone(event.detail);
    window.addEventListener(PHONE_STARTED_EVENT, handlePhoneStart);
    return () => window.removeEventListener(PHONE_STARTED_EVENT, handlePhoneStart);
  }, []);

  return (
    <View style={styles.workbench}>
      <View style={styles.phone}>
        <iframe title="Gotjang" src={window.location.href} style={{ flex: 1, border: 0 }} />
      </View>
      <View style={styles.controls}>
        {phone && (
          <PhoneProvider phone={phone}>
            <ControlPanel />
          </PhoneProvider>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workbench: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.sm,
    backgroundColor: colors.backdrop
  },
  phone: {
    width: DEFAULT_DISPLAY.width + 2 * BEZEL_WIDTH,
    height: "100%",
    maxHeight: DEFAULT_DISPLAY.height + 2 * BEZEL_WIDTH,
    overflow: "hidden",
    borderWidth: BEZEL_WIDTH,
    borderColor: colors.track,
    borderRadius: 32,
    boxShadow: shadows.floating
  },
  controls: { flex: 1, maxWidth: 480, height: "100%", maxHeight: DEFAULT_DISPLAY.height }
});
