import { account } from "@/i18n/ko/account";
import { autoAccept } from "@/i18n/ko/auto-accept";
import { common } from "@/i18n/ko/common";
import { forms } from "@/i18n/ko/forms";
import { history } from "@/i18n/ko/history";
import { home } from "@/i18n/ko/home";
import { ledger } from "@/i18n/ko/ledger";
import { notices } from "@/i18n/ko/notices";
import { onboarding } from "@/i18n/ko/onboarding";
import { overlays } from "@/i18n/ko/overlays";
import { pairing } from "@/i18n/ko/pairing";
import { privacy } from "@/i18n/ko/privacy";
import { route } from "@/i18n/ko/route";
import { settings } from "@/i18n/ko/settings";
import { stickers } from "@/i18n/ko/stickers";

export const ko = {
  account,
  autoAccept,
  common,
  forms,
  history,
  home,
  ledger,
  notices,
  onboarding,
  overlays,
  pairing,
  privacy,
  route,
  settings,
  stickers
};
