import { useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { StyleSheet, View } from "react-native";

import { colors } from "@/design/tokens";
import { Root } from "@/root";

import { GOTJANG_PACKAGE, SYSTEM_SETTINGS_PACKAGE } from "../../simulator/apps/app-catalog";
import { OverlayLayer } from "../../simulator/overlays/overlay-layer";
import { DEFAULT_DISPLAY } from "../../simulator/screens/layout-screen";
import { ControlPanel } from "../controls/control-panel";
import { PhoneProvider, usePhone, useSimulatorState } from "../phone-context";
import { AppWindow } from "./app-window";
import { NotificationBanner } from "./notification-banner";
import { StatusBar } from "./status-bar";
import { SystemSettings } from "./system-settings";

/** Everything that Android draws over Gotjang: another app, overlays and the status bar. */
function DeviceLayer({ hasHandle }) {
  const { simulator } = usePhone();
  const foregroundPackage = useSimulatorState((state) => state.foregroundPackage);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isGotjangInFront = foregroundPackage === GOTJANG_PACKAGE;
  const ForegroundApp = foregroundPackage === SYSTEM_SETTINGS_PACKAGE ? SystemSettings : AppWindow;

  useLayoutEffect(() => {
    document.body.dataset.foreground = isGotjangInFront && !isPanelOpen ? "gotjang" : "other";
  }, [isGotjangInFront, isPanelOpen]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {!isGotjangInFront && <ForegroundApp />}
      <OverlayLayer simulator={simulator} />
      <NotificationBanner />
      {isPanelOpen && (
        <View style={[StyleSheet.absoluteFill, styles.panel]}>
          <ControlPanel onShowPhone={() => setIsPanelOpen(false)} />
        </View>
      )}
      <StatusBar
        isOverLightApp={ForegroundApp === AppWindow && !isGotjangInFront && !isPanelOpen}
        isPanelOpen={isPanelOpen}
        onTogglePanel={hasHandle ? () => setIsPanelOpen(!isPanelOpen) : null}
      />
    </View>
  );
}

export function PhonePreview({ phone, hasHandle }) {
  return (
    <>
      <Root runtime={phone.runtime} />
      {createPortal(
        <div id="device-layer">
          <PhoneProvider phone={phone}>
            <DeviceLayer hasHandle={hasHandle} />
          </PhoneProvider>
        </div>,
        document.body
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "box-none" },
  panel: { paddingTop: DEFAULT_DISPLAY.topInset, backgroundColor: colors.background }
});
