export { PermissionsStep as default } from "@/screens/onboarding/permissions-step";
