import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { Sheet } from "@/components/sheet";

/** Opens at the bottom, within reach of the thumb. The caller closes it in `onConfirm`. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children
}) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button
        label={cancelLabel ?? t("common:action.cancel")}
        variant="secondary"
        onPress={onCancel}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "dangerSolid" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onCancel}
      title={title}
      description={message}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}
