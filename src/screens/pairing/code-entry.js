import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";

import { AppText } from "@/components/app-text";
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

/** A pasted code can hold spaces, a hyphen or full-width digits. */
function extractDigits(text) {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, PAIRING_CODE_LENGTH);
}

/** The navigation phone's side of pairing. `children` are drawn above it. */
export function CodeEntry({ header, onPaired, children }) {
  const { t } = useTranslation();
  const { relay, withErrorReporting } = useRuntime();
  const lockedTime = useCountdown(useFeatureState("relay", (state) => state.lockedUntil));
  const [code, setCode] = useState("");
  const [attempt, setAttempt] = useState({});
  const isLocked = lockedTime !== null;
  // Sending a refused code again would only use up an attempt.
  const isRefused = attempt.remainingAttemptCount > 0;

  async function submitCode(completeCode) {
    Keyboard.dismiss();
    setAttempt({ isLoading: true });
    const result = await relay.joinPairing(completeCode);
    const isNowLocked = result.failure === "locked";
    setAttempt(isNowLocked ? {} : result);
    if (isNowLocked) setCode("");
    if (!result.failure) onPaired();
  }

  const changeCode = withErrorReporting(async (text) => {
    const digits = extractDigits(text);
    if (digits === code || attempt.isLoading) return;
    setCode(digits);
    setAttempt({});
    if (digits.length === PAIRING_CODE_LENGTH) await submitCode(digits);
  });

  const footer = (
    <Button
      label={attempt.isLoading ? t("pairing:entry.inProgress") : t("pairing:entry.action")}
      icon={Link}
      isLoading={attempt.isLoading}
      isDisabled={code.length < PAIRING_CODE_LENGTH || isRefused}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen header={header} footer={footer} hasPermissionBanner={false}>
      {children}
      <PairingHero
        heading={isLocked ? t("pairing:entry.lockedHeading") : t("pairing:entry.heading")}
        phoneTones={{ nav: "info" }}
      >
        <CodeField
          aria-label={t("pairing:entry.label")}
          value={code}
          onChangeText={changeCode}
          cellCount={PAIRING_CODE_LENGTH}
          maxLength={undefined}
          editable={!isLocked}
          inputMode="numeric"
          autoComplete="off"
          rootStyle={codeRowStyle}
          renderCell={({ index, symbol, isFocused }) => (
            <CodeCell
              key={index}
              index={index}
              isFocused={isFocused && !isLocked}
              isInvalid={isRefused}
              isDimmed={isLocked}
            >
              {symbol}
            </CodeCell>
          )}
        />
        {isLocked && (
          <Pill
            icon={Lock}
            tone="danger"
            label={t("pairing:entry.lockedRemaining", { time: lockedTime })}
          />
        )}
        {!isLocked && !attempt.failure && (
          <AppText variant="caption" color="textMuted" align="center">
            {t("pairing:entry.hint")}
          </AppText>
        )}
      </PairingHero>
      <FailureCallout {...attempt} />
      <PairingFacts />
    </Screen>
  );
}
