import { Linking } from "react-native";

export { default as keyValueStorage } from "@react-native-async-storage/async-storage";
export { setStringAsync as copyText } from "expo-clipboard";

export const openPhoneSettings = () => Linking.openSettings();
