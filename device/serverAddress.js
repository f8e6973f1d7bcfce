import Constants from "expo-constants";
import { Platform } from "react-native";

/** In development the API runs beside Expo's dev server, whose host the phone already knows. */
function ownServer() {
    const port = process.env.EXPO_PUBLIC_API_PORT ?? 3000;
    if (Platform.OS === "web")
        return __DEV__ ? `http://${window.location.hostname}:${port}` : window.location.origin;
    return `http://${Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"}:${port}`;
}

export const serverUrl = (process.env.EXPO_PUBLIC_API_URL || ownServer()).replace(/\/+$/, "");
