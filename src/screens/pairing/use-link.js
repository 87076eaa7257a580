import { selectLinkStatus } from "@/relay/select-relay-state";
import { useFeatureState } from "@/runtime/runtime-context";

const STATUS_TONES = {
  connecting: "neutral",
  connected: "success",
  offline: "warning",
  partnerOffline: "warning",
  unused: "neutral"
};

/** The pairing as screens show it. `role` is this phone's, and null without a partner. */
export function useLink() {
  const partner = useFeatureState("relay", (state) => state.partner);
  const status = useFeatureState("relay", selectLinkStatus);
  const role = partner && (partner.role === "nav" ? "delivery" : "nav");
  return { partner, role, status, tone: STATUS_TONES[status] };
}
