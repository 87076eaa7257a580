export { StickersScreen as default } from "@/screens/stickers/stickers-screen";
