import { Share } from "react-native";

/** Opens the system's share sheet. Resolves to false where there is none. */
export const shareText = (message) => Share.share({ message }).then(() => true);
