import { useTranslation } from "react-i18next";

import { getFormatters } from "@/i18n/format";

export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
