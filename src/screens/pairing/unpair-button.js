import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useRuntime } from "@/runtime/runtime-context";
import { FailureCallout } from "@/screens/pairing/failure-callout";

export function UnpairButton({ partnerName }) {
  const { t } = useTranslation();
  const { relay } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [request, setRequest] = useState({});

  function openDialog() {
    setRequest({});
    setIsConfirming(true);
  }

  async function unpair() {
    setRequest({ isLoading: true });
    setRequest(await relay.unpair());
  }

  return (
    <>
      <Button label={t("pairing:paired.unpair")} variant="danger" onPress={openDialog} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("pairing:paired.unpairTitle")}
        message={t("pairing:paired.unpairMessage", { name: partnerName })}
        confirmLabel={t("pairing:paired.unpair")}
        isDestructive
        isLoading={request.isLoading}
        onConfirm={unpair}
        onCancel={() => setIsConfirming(false)}
      >
        <FailureCallout failure={request.failure} />
      </ConfirmDialog>
    </>
  );
}
