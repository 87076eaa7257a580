import MapPin from "lucide-react-native/icons/map-pin";
import Pointer from "lucide-react-native/icons/pointer";
import ScanEye from "lucide-react-native/icons/scan-eye";
import ScanText from "lucide-react-native/icons/scan-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { TopicCard } from "@/components/topic-card";
import { NotCollectedNote } from "@/screens/permissions/not-collected-note";

const TOPIC_ICONS = {
  reading: ScanEye,
  scanning: ScanText,
  pressing: Pointer,
  geocoding: MapPin,
  transfer: Smartphone
};

/** The prominent disclosure that Google Play requires before the accessibility permission. */
export function AccessibilityDisclosure() {
  const { t } = useTranslation();
  const topics = Object.entries(TOPIC_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`onboarding:disclosure.topic.${name}.title`),
    body: t(`onboarding:disclosure.topic.${name}.body`)
  }));
  return (
    <>
      <TopicCard topics={topics} />
      <NotCollectedNote />
      <AppText variant="caption" color="textMuted">
        {t("onboarding:disclosure.withoutConsent")}
      </AppText>
    </>
  );
}

export function ConsentButtons({ onAnswer }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t("onboarding:disclosure.decline")}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
      <Button label={t("onboarding:disclosure.agree")} onPress={() => onAnswer(true)} />
    </ButtonRow>
  );
}
