export { AutoAcceptScreen as default } from "@/screens/auto-accept/auto-accept-screen";
