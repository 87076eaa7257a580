import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Navigation from "lucide-react-native/icons/navigation";
import ScanEye from "lucide-react-native/icons/scan-eye";
import Scissors from "lucide-react-native/icons/scissors";
import ShieldOff from "lucide-react-native/icons/shield-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/headers";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { TopicCard } from "@/components/topic-card";
import { useRuntime } from "@/runtime/runtime-context";
import { NotCollectedNote } from "@/screens/permissions/not-collected-note";
import { useSystemSettings } from "@/screens/permissions/use-system-settings";
import { DeletionRow } from "@/screens/privacy/deletion-row";
import { StoredAddressCard } from "@/screens/privacy/stored-address-card";

const USE_ICONS = { navigation: Navigation, transfer: Smartphone, history: History };
const READING_ICONS = { screens: ScanEye, kept: Scissors, server: MapPin };

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { deleteAllAddresses, deleteAllData } = useRuntime();
  const openSystemSettings = useSystemSettings();
  const [deletionCount, setDeletionCount] = useState(0);

  async function deleteAddresses() {
    const isDeleted = await deleteAllAddresses();
    setDeletionCount((count) => count + 1);
    return isDeleted;
  }

  function listTopics(icons, tone) {
    return Object.entries(icons).map(([name, icon]) => ({
      icon,
      tone,
      title: t(`privacy:topic.${name}.title`),
      body: t(`privacy:topic.${name}.body`)
    }));
  }

  return (
    <Screen header={<BackHeader title={t("privacy:title")} />}>
      <StoredAddressCard key={deletionCount} />
      <Section title={t("privacy:section.uses")}>
        <TopicCard topics={listTopics(USE_ICONS, "success")} />
      </Section>
      <Section title={t("privacy:section.reading")}>
        <TopicCard topics={listTopics(READING_ICONS, "info")} />
        <NotCollectedNote />
      </Section>
      <Section title={t("privacy:section.controls")}>
        <ListCard>
          <ListRow
            icon={ShieldOff}
            tone="neutral"
            title={t("privacy:revoke.title")}
            subtitle={t("privacy:revoke.body")}
            onPress={() => openSystemSettings("accessibility")}
          />
          <ListRow
            icon={History}
            tone="neutral"
            title={t("privacy:deleteOne.title")}
            subtitle={t("privacy:deleteOne.body")}
            onPress={() => router.navigate("/history")}
          />
          <DeletionRow scope="addresses" icon={MapPinOff} onDelete={deleteAddresses} />
          <DeletionRow scope="everything" icon={Trash} onDelete={deleteAllData} />
        </ListCard>
      </Section>
    </Screen>
  );
}
