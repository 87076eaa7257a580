export { PairingScreen as default } from "@/screens/pairing/pairing-screen";
