import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** The system clipboard. */
export const clipboard = {
  getText: () => getStringAsync(),
  setText: (text) => setStringAsync(text),
};

/** Opens other apps. `openUrl` rejects when no app handles the URL. */
export const linking = {
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};

/** The system share sheet. `shareFile` takes a `file://` URI. */
export const sharing = {
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
  shareText: (message) => Share.share({ message }),
};
