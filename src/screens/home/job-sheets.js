import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useTranslation } from "react-i18next";

import { formatStreetAddress } from "@/address/address";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { LEG_ICONS } from "@/components/leg-marker";
import { ListGroup } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { LEGS } from "@/jobs/job";
import { listJobStops } from "@/jobs/select-stops";
import { useRuntime } from "@/runtime/runtime-context";
import { AddressSheet } from "@/screens/home/address-sheet";

/**
 * The job menu and the sheets that it opens.
 * @param {{ visibleSheet: null | "menu" | "cancel" | "pickup" | "delivery" }} props
 */
export function JobSheets({ job, visibleSheet, onChange }) {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  const openStops = listJobStops(job).filter((stop) => !stop.isFinished);
  const closeSheet = () => onChange(null);

  return (
    <>
      <Sheet isVisible={visibleSheet === "menu"} onClose={closeSheet} title={t("home:menu.title")}>
        <ListGroup>
          {openStops.map(({ leg, address }) => (
            <ListRow
              key={leg}
              icon={LEG_ICONS[leg]}
              tone={leg}
              title={t(`home:addressForm.title.${leg}`)}
              subtitle={address ? formatStreetAddress(address) : t("home:menu.noAddress")}
              onPress={() => onChange(leg)}
            />
          ))}
          <ListRow
            icon={CircleCheck}
            tone="success"
            title={t("home:menu.finish")}
            subtitle={t("home:menu.finishDescription")}
            hasChevron={false}
            onPress={() => jobs.finishJob(job.id)}
          />
          <ListRow
            icon={CircleX}
            tone="danger"
            title={t("home:menu.cancel")}
            subtitle={t("home:menu.cancelDescription")}
            onPress={() => onChange("cancel")}
          />
        </ListGroup>
      </Sheet>
      <ConfirmDialog
        isVisible={visibleSheet === "cancel"}
        title={t("home:cancellation.title")}
        message={t("home:cancellation.message")}
        confirmLabel={t("home:menu.cancel")}
        cancelLabel={t("home:cancellation.keep")}
        isDestructive
        onConfirm={() => jobs.cancelJob(job.id)}
        onCancel={closeSheet}
      />
      {LEGS.map((leg) => (
        <AddressSheet
          key={leg}
          job={job}
          leg={leg}
          isVisible={visibleSheet === leg}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
