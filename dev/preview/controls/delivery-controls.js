import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { SwitchRow } from "@/components/switch";
import { DELIVERY_APP_IDS } from "@/delivery-apps/delivery-apps";
import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState } from "@/runtime/runtime-context";

import { usePhone, useSimulatorState } from "../phone-context";
import { ChipSection } from "./chip-section";

const OFFER_FEES = [2500, 4500, 8000];
const SPECIAL_OFFERS = {
  bundle: { orderCount: 2, fee: 3400 },
  banner: { isBanner: true },
  notification: { isInBackground: true },
  unreadableFee: { isFeeReadable: false }
};

function OfferControls({ app, withPhoneShown }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { simulator } = usePhone();
  const singleOffers = OFFER_FEES.map((fee) => [formatWon(fee), { fee }]);
  const specialOffers = Object.entries(SPECIAL_OFFERS).map(([name, options]) => [
    t(`simulator:offer.${name}`),
    options
  ]);
  const offers = app === "insung" ? singleOffers : [...singleOffers, ...specialOffers];
  const chips = offers.map(([label, options]) => ({
    label,
    onPress: withPhoneShown(() => simulator[app].showOffer(options))
  }));
  return <ChipSection title={t("simulator:offer.title")} chips={chips} />;
}

function JobControls({ app, withPhoneShown }) {
  const { t } = useTranslation();
  const { simulator } = usePhone();
  const deliveryApp = simulator[app];
  const { jobs, isLayoutBroken } = useSimulatorState((state) => state.deliveryApps[app]);
  const [job] = jobs;
  const actions = [
    job && ["arrive", () => simulator.moveTo(job[job.leg])],
    job && ["cancel", deliveryApp.cancelJob],
    jobs.length > 1 && ["showNextJob", () => deliveryApp.selectJob(jobs.at(-1).code)],
    app !== "insung" && ["showIncome", () => deliveryApp.showIncomePage()],
    app !== "insung" && ["showChat", () => deliveryApp.showPage("chat")]
  ];
  const chips = actions.filter(Boolean).map(([name, action]) => ({
    label: t(`simulator:job.${name}`),
    onPress: withPhoneShown(action)
  }));
  return (
    <>
      {chips.length > 0 && <ChipSection title={t("simulator:job.title")} chips={chips} />}
      <ListCard>
        <SwitchRow
          title={t("simulator:job.breakLayout")}
          isOn={isLayoutBroken}
          onChange={(isOn) => deliveryApp.update({ isLayoutBroken: isOn })}
        />
      </ListCard>
    </>
  );
}

function AppSwitcher({ withPhoneShown }) {
  const { t } = useTranslation();
  const { simulator } = usePhone();
  const navApp = useFeatureState("settings", (state) => state.navApp);
  const apps = [
    ["gotjang", t("simulator:app.gotjang")],
    ...DELIVERY_APP_IDS.map((app) => [app, t(`common:deliveryAppShort.${app}`)]),
    [navApp, t(`common:navApp.${navApp}`)],
    ["agency", t("simulator:app.agency")]
  ];
  const chips = apps.map(([app, label]) => ({
    label,
    onPress: withPhoneShown(() => simulator.openApp(app))
  }));
  return <ChipSection title={t("simulator:openApp")} chips={chips} />;
}

export function DeliveryControls({ withPhoneShown }) {
  const { t } = useTranslation();
  const { simulator } = usePhone();
  const app = useSimulatorState((state) => state.controlledApp);
  const appChips = DELIVERY_APP_IDS.map((appId) => ({
    label: t(`common:deliveryApp.${appId}`),
    isSelected: appId === app,
    onPress: () => simulator.setState({ controlledApp: appId })
  }));
  return (
    <>
      <ChipSection title={t("simulator:deliveryApp")} chips={appChips} />
      <OfferControls app={app} withPhoneShown={withPhoneShown} />
      <JobControls app={app} withPhoneShown={withPhoneShown} />
      <AppSwitcher withPhoneShown={withPhoneShown} />
    </>
  );
}
