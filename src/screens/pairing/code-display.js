import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Timer from "lucide-react-native/icons/timer";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/button";
import { Pill } from "@/components/pill";
import { Screen } from "@/components/screen";
import { PAIRING_CODE_LENGTH } from "@/relay/create-pairing";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { CodeCell, codeRowStyle } from "@/screens/pairing/code-cell";
import { FailureCallout } from "@/screens/pairing/failure-callout";
import { PairingFacts } from "@/screens/pairing/pairing-facts";
import { PairingHero } from "@/screens/pairing/pairing-hero";
import { useCountdown } from "@/screens/pairing/use-countdown";

/** Requests a code on mount, unless the last one is still valid. */
function useCodeRequest() {
  const { relay, withErrorReporting } = useRuntime();
  const [needsFirstCode] = useState(() => relay.store.getState().pairingCode?.isExpired ?? true);
  const [request, setRequest] = useState({ isLoading: needsFirstCode });

  const requestCode = useCallback(async () => setRequest(await relay.requestCode()), [relay]);

  useEffect(() => {
    if (needsFirstCode) withErrorReporting(requestCode)();
  }, [needsFirstCode, requestCode, withErrorReporting]);

  function renewCode() {
    setRequest({ isLoading: true });
    return requestCode();
  }

  return { ...request, renewCode };
}

/** The delivery phone's side of pairing. `children` are drawn above it. */
export function CodeDisplay({ header, children }) {
  const { t } = useTranslation();
  const { isLoading, failure, renewCode } = useCodeRequest();
  const pairingCode = useFeatureState("relay", (state) => state.pairingCode);
  const remainingTime = useCountdown(pairingCode?.expiresAt);
  const digits = pairingCode && !isLoading ? [...pairingCode.code] : [];
  const isExpired = digits.length > 0 && remainingTime === null;
  const isValid = digits.length > 0 && !isExpired;

  function getHeading() {
    if (isExpired) return t("pairing:code.expiredHeading");
    return failure && !isValid ? t("pairing:code.failedHeading") : t("pairing:code.heading");
  }

  const footer = (
    <Button
      label={t("pairing:code.renew")}
      icon={RefreshCw}
      variant={isValid || isLoading ? "secondary" : "primary"}
      isLoading={isLoading}
      onPress={renewCode}
    />
  );

  return (
    <Screen header={header} footer={footer} hasPermissionBanner={false}>
      {children}
      <PairingHero heading={getHeading()} phoneTones={{ delivery: "info" }}>
        <View
          accessible={isValid}
          role={isValid ? "img" : undefined}
          aria-label={isValid ? t("pairing:code.label", { digits: digits.join(" ") }) : undefined}
          style={codeRowStyle}
        >
          {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
            <CodeCell key={index} index={index} isDimmed={!isValid}>
              {digits[index]}
            </CodeCell>
          ))}
        </View>
        {isLoading && <Pill tone="neutral" label={t("pairing:code.loading")} />}
        {isValid && (
          <Pill icon={Timer} label={t("pairing:code.remaining", { time: remainingTime })} />
        )}
        {isExpired && <Pill icon={TimerOff} tone="warning" label={t("pairing:code.expired")} />}
      </PairingHero>
      <FailureCallout failure={failure} />
      <PairingFacts />
    </Screen>
  );
}
