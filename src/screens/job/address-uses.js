import { isSameDay } from "date-fns/isSameDay";
import Navigation from "lucide-react-native/icons/navigation";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { joinDetails } from "@/i18n/join-details";
import { useFormatters } from "@/i18n/use-formatters";

const USE_ICONS = { navigation: Navigation, transfer: Smartphone };

/** Where the addresses of `job` went, and when. */
export function AddressUses({ job }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  function formatUsedAt(usedAt) {
    const time = formatTime(usedAt);
    return isSameDay(usedAt, job.createdAt) ? time : `${formatDate(usedAt)} ${time}`;
  }

  return (
    <Section title={t("history:uses.title")}>
      {job.addressUses.length === 0 ? (
        <Callout
          tone="neutral"
          message={t(job.pickup || job.delivery ? "history:uses.none" : "history:uses.noAddress")}
        />
      ) : (
        <ListCard>
          {job.addressUses.map(({ leg, type, recipient, usedAt }, index) => (
            <ListRow
              key={index}
              icon={USE_ICONS[type]}
              tone={leg}
              title={t(`history:uses.type.${type}`, {
                recipient: type === "navigation" ? t(`common:navApp.${recipient}`) : recipient
              })}
              subtitle={joinDetails(t(`common:legPlace.${leg}`), formatUsedAt(usedAt))}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
