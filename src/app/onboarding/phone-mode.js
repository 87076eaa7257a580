export { PhoneModeStep as default } from "@/screens/onboarding/phone-mode-step";
