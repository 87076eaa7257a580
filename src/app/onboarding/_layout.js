export { OnboardingLayout as default } from "@/screens/onboarding/onboarding-layout";
