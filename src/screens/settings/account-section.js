import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function AccountSection() {
  const { t } = useTranslation();
  const { isSignedIn, isSessionExpired } = useFeatureState("account");

  return (
    <Section title={t("account:section.title")}>
      <ListCard>
        {isSignedIn ? (
          <ListRow
            title={t("account:section.googleAccount")}
            value={t("account:section.signedIn")}
          />
        ) : (
          <ListRow
            title={t("account:signIn.action")}
            subtitle={
              isSessionExpired ? t("account:section.expired") : t("account:section.signedOut")
            }
            onPress={() => router.navigate("/sign-in")}
          />
        )}
        <AccountActionRow actionName="signOut" isShown={isSignedIn || isSessionExpired} />
        <AccountActionRow actionName="deleteAccount" isShown={isSignedIn} isDestructive />
      </ListCard>
    </Section>
  );
}

/** The dialog stays mounted without its row, so that it can close after the account is gone. */
function AccountActionRow({ actionName, isShown, isDestructive = false }) {
  const { t } = useTranslation();
  const { account, notices } = useRuntime();
  /** "closed", "open", "inProgress" or "failed". */
  const [dialogStatus, setDialogStatus] = useState("closed");
  const label = t(`account:actions.${actionName}.label`);

  async function runAction() {
    setDialogStatus("inProgress");
    const isDone = await account[actionName]();
    setDialogStatus(isDone || !account.store.getState().isSignedIn ? "closed" : "failed");
    if (!isDone) return;
    notices.showNotice({ messageKey: `account:actions.${actionName}.done`, tone: "success" });
  }

  return (
    <>
      {isShown && (
        <ListRow
          title={label}
          titleColor={isDestructive ? "danger" : "text"}
          hasChevron={false}
          onPress={() => setDialogStatus("open")}
        />
      )}
      <ConfirmDialog
        isVisible={isShown && dialogStatus !== "closed"}
        title={t(`account:actions.${actionName}.title`)}
        message={t(`account:actions.${actionName}.message`)}
        confirmLabel={label}
        isDestructive={isDestructive}
        isLoading={dialogStatus === "inProgress"}
        onConfirm={runAction}
        onCancel={() => setDialogStatus("closed")}
      >
        {dialogStatus === "failed" && (
          <Callout tone="danger" message={t(`account:actions.${actionName}.failed`)} />
        )}
      </ConfirmDialog>
    </>
  );
}
