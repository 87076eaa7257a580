import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Callout } from "@/components/callout";
import { Card } from "@/components/card";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { SwitchRow } from "@/components/switch";
import { spacing } from "@/design/tokens";

/**
 * A form switch that turns on only after its warning is confirmed.
 *
 * @param {{ option: "enabled" | "autoReject", onTurnOff?: () => void }} props
 */
export function ConfirmedSwitchCard({ control, app, option, icon, isHighlighted, onTurnOff }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `${app}.${option}` });
  const [isAsking, setIsAsking] = useState(false);

  function handleChange(isOn) {
    if (isOn) return setIsAsking(true);
    field.onChange(false);
    onTurnOff?.();
  }

  function turnOn() {
    setIsAsking(false);
    field.onChange(true);
  }

  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <SwitchRow
        icon={icon}
        tone="premium"
        title={t(`autoAccept:options.${option}.title`)}
        subtitle={t(`autoAccept:options.${option}.subtitle`)}
        isOn={field.value}
        onChange={handleChange}
      />
      {field.value && (
        <Callout
          tone="warning"
          message={t(`autoAccept:options.${option}.reminder`)}
          style={styles.reminder}
        />
      )}
      <ConfirmDialog
        isVisible={isAsking}
        title={t(`autoAccept:options.${option}.question`)}
        message={t(`autoAccept:options.${option}.warning`)}
        confirmLabel={t("autoAccept:turnOn")}
        onConfirm={turnOn}
        onCancel={() => setIsAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  reminder: { marginBottom: spacing.sm }
});
