import { findProfile } from "@/delivery-apps/find-profile";

export function isOfferNotification({ packageName, text }) {
  return findProfile(packageName)?.offerNotificationPattern?.test(text ?? "") ?? false;
}
