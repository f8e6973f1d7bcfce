// Only the phone's own services are faked. The database is a real SQLite, and the server is the real one.
import { Platform } from "react-native";

// Modalize reads this to choose how it removes its listeners.
jest.spyOn(Platform, "constants", "get").mockReturnValue({
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
});

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// The library's own mock, with its views named so that a test can tell them from plain ones.
jest.mock("react-native-keyboard-controller", () => ({
    ...require("react-native-keyboard-controller/jest"),
    KeyboardAvoidingView: "KeyboardAvoidingView",
    KeyboardAwareScrollView: "KeyboardAwareScrollView",
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sqlite", () => require("./fakeFiles").sqlite);
jest.mock("expo-secure-store", () => require("./fakeFiles").secureStore);
jest.mock("expo-contacts", () => require("./fakeContacts").expoContacts);
jest.mock("expo-notifications", () => require("./fakeNotifications").expoNotifications);
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));
