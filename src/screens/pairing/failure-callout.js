import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";

/** Shows the result of a pairing action. Renders nothing without a `failure`. */
export function FailureCallout({ failure, remainingAttemptCount }) {
  const { t } = useTranslation();
  if (!failure) return null;
  const attemptsText =
    remainingAttemptCount && t("pairing:entry.remainingAttempts", { count: remainingAttemptCount });
  return (
    <Callout
      tone="danger"
      title={t(`pairing:failure.${failure}.title`)}
      message={[t(`pairing:failure.${failure}.body`), attemptsText].filter(Boolean).join("\n")}
    />
  );
}
