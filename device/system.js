import { Linking } from "react-native";

export { default as keyValueStorage } from "@react-native-async-storage/async-storage";
export { setStringAsync as copyText } from "expo-clipboard";

export const openPhoneSettings = () => Linking.openSettings();

/** A phone hands the file to its browser. A browser downloads it in this tab, since it opens no new one after a wait. */
export const download = (url) => Linking.openURL(url, "_self");
