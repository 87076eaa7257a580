import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { goBack } from "@/components/go-back";

/**
 * Asks before the header or Android's Back button closes a form that `isDirty`. When `isFinished`
 * turns true, closes the screen without asking.
 */
export function DiscardGuard({ isDirty, isFinished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t("forms:discard.title")}
      message={t("forms:discard.message")}
      confirmLabel={t("forms:discard.confirm")}
      cancelLabel={t("forms:discard.cancel")}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
