// Shaped after expo-notifications' sources, and checking triggers with its own parser.
import { Platform } from "react-native";

const { parseTrigger } = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");
const { SchedulableTriggerInputTypes } = jest.requireActual("expo-notifications/build/Notifications.types");
const { AndroidImportance } = jest.requireActual("expo-notifications/build/NotificationChannelManager.types");

const IOS_PENDING_LIMIT = 64;

export const tray = {
    willAllow: true,
    isAllowed: false,
    prompts: 0,
    isExpoGo: false,
    channels: new Set(),
    waiting: new Map(),
    // The system's alarms. On Android `waiting` is only the library's own list, which outlives them.
    armed: new Set(),
    shown: [],
    tapListeners: new Set(),
};

const permission = async () => ({ granted: tray.isAllowed, canAskAgain: tray.prompts === 0 });

export const expoNotifications = {
    AndroidImportance,
    SchedulableTriggerInputTypes,
    setNotificationHandler() {},
    async setNotificationChannelAsync(id) {
        if (Platform.OS === "android" && tray.isExpoGo)
            throw new Error("null cannot be cast to non-null type NotificationsChannelsProvider");
        tray.channels.add(id);
    },
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
        if (Platform.OS === "ios" || tray.isExpoGo || tray.channels.size > 0)
            Object.assign(tray, { isAllowed: tray.willAllow, prompts: tray.prompts + 1 });
        return permission();
    },
    async scheduleNotificationAsync({ identifier, content, trigger }) {
        const parsed = parseTrigger(trigger);
        if (parsed?.type !== "date") tray.shown.push(content);
        else if (tray.waiting.size < IOS_PENDING_LIMIT || tray.waiting.has(identifier)) {
            tray.waiting.set(identifier, { identifier, content, trigger: parsed });
            tray.armed.add(identifier);
        }
    },
    getAllScheduledNotificationsAsync: async () => [...tray.waiting.values()],
    cancelScheduledNotificationAsync: async (identifier) =>
        [tray.waiting, tray.armed].forEach((each) => each.delete(identifier)),
    dismissAllNotificationsAsync: async () => tray.shown.splice(0),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener(listener) {
        tray.tapListeners.add(listener);
        return { remove: () => tray.tapListeners.delete(listener) };
    },
};
