export { SafetyStep as default } from "@/screens/onboarding/safety-step";
