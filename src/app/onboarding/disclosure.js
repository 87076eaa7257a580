export { DisclosureStep as default } from "@/screens/onboarding/disclosure-step";
