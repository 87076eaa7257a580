import Crown from "lucide-react-native/icons/crown";
import LogIn from "lucide-react-native/icons/log-in";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { BrandMark } from "@/components/brand-mark";
import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { goBack } from "@/components/go-back";
import { BackHeader } from "@/components/headers";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { shadows, spacing } from "@/design/tokens";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

const BENEFITS = [
  { name: "twoPhones", icon: Smartphone, tone: "info" },
  { name: "premium", icon: Crown, tone: "premium" },
  { name: "privacy", icon: ShieldCheck, tone: "success" }
];

const OUTCOME_TONES = {
  cancelled: "neutral",
  offline: "danger",
  failed: "danger",
  unavailable: "warning"
};

function selectSessionStatus({ isSignedIn, isSessionExpired }) {
  if (isSignedIn) return "signedIn";
  return isSessionExpired ? "expired" : "signedOut";
}

export function SignInScreen() {
  const { t } = useTranslation();
  const sessionStatus = useFeatureState("account", selectSessionStatus);

  return (
    <Screen
      header={<BackHeader title={t("account:signIn.title")} />}
      footer={<SignInActions isSignedIn={sessionStatus === "signedIn"} />}
      hasPermissionBanner={false}
    >
      <View style={styles.hero}>
        <BrandMark size={64} style={styles.mark} />
        <AppText role="heading" variant="title">
          {t(`account:signIn.heading.${sessionStatus}`)}
        </AppText>
        <AppText color="textSecondary">{t(`account:signIn.body.${sessionStatus}`)}</AppText>
      </View>
      <ListCard>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account:signIn.benefits.${name}.title`)}
            subtitle={t(`account:signIn.benefits.${name}.body`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

function SignInActions({ isSignedIn }) {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const { isAvailable } = services.signIn;
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState(isAvailable ? null : "unavailable");
  const isInProgress = outcome === "inProgress";

  useEffect(() => {
    if (outcome === "signedIn" && isFocused) goBack();
  }, [outcome, isFocused]);

  async function signIn() {
    setOutcome("inProgress");
    setOutcome(await account.signIn());
  }

  if (isSignedIn && !isInProgress) {
    return <Button label={t("account:signIn.proceed")} onPress={goBack} />;
  }
  return (
    <>
      {outcome in OUTCOME_TONES && (
        <Callout tone={OUTCOME_TONES[outcome]} message={t(`account:signIn.outcome.${outcome}`)} />
      )}
      <Button
        label={isInProgress ? t("account:signIn.inProgress") : t("account:signIn.action")}
        icon={LogIn}
        isLoading={isInProgress}
        isDisabled={!isAvailable}
        onPress={signIn}
      />
      <Button label={t("account:signIn.skip")} variant="ghost" size="small" onPress={goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, paddingBottom: spacing.xs },
  mark: { marginBottom: spacing.xs, boxShadow: shadows.primary }
});
