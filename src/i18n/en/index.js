import { account } from "@/i18n/en/account";
import { autoAccept } from "@/i18n/en/auto-accept";
import { common } from "@/i18n/en/common";
import { forms } from "@/i18n/en/forms";
import { history } from "@/i18n/en/history";
import { home } from "@/i18n/en/home";
import { ledger } from "@/i18n/en/ledger";
import { notices } from "@/i18n/en/notices";
import { onboarding } from "@/i18n/en/onboarding";
import { overlays } from "@/i18n/en/overlays";
import { pairing } from "@/i18n/en/pairing";
import { privacy } from "@/i18n/en/privacy";
import { route } from "@/i18n/en/route";
import { settings } from "@/i18n/en/settings";
import { stickers } from "@/i18n/en/stickers";

export const en = {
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
