export { NavigationStep as default } from "@/screens/onboarding/navigation-step";
