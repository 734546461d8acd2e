import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "@/device/types";

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async copyText(text) {
    await setStringAsync(text);
  },
};
