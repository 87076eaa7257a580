import { Linking } from "react-native";

export const linking = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      // The original message quotes the URL, which can contain an address.
      throw new Error("Linking.openURL failed");
    }
  }
};
