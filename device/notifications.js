import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

const CHANNEL = "avisos";

export const HAS_NOTIFICATIONS = true;

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

/** Whether alerts may be shown. Android 13 prompts only once a channel exists; on iOS there are none to make. */
export async function notificationsAllowed({ mayAsk }) {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: "Avisos",
        importance: Notifications.AndroidImportance.HIGH,
    }).catch((error) => {
        // Expo Go on Android can't make channels. There the library falls back to one of its own.
        if (!isRunningInExpoGo()) throw error;
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (mayAsk && canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

/** Shows an alert at its `at`, or now. */
export const postAlert = ({ id, at, title, body, opens }) =>
    Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { opens, at } },
        trigger: at
            ? {
                  type: Notifications.SchedulableTriggerInputTypes.DATE,
                  date: new Date(at),
                  channelId: CHANNEL,
              }
            : { channelId: CHANNEL },
    });

// A force-stop clears Android's alarms but not the library's list, so only what this launch posted is trusted.
const postedIds = new Set();

/** Makes the waiting notifications exactly `alerts`, touching only those that differ. */
export async function scheduleAlerts(alerts) {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const matches = (alert, { identifier, content }) =>
        identifier === alert.id &&
        postedIds.has(identifier) &&
        content.body === alert.body &&
        content.data?.at === alert.at;
    for (const stale of waiting.filter((request) => !alerts.some((alert) => matches(alert, request)))) {
        await Notifications.cancelScheduledNotificationAsync(stale.identifier);
    }
    for (const alert of alerts.filter((each) => !waiting.some((request) => matches(each, request)))) {
        await postAlert(alert);
        postedIds.add(alert.id);
    }
}

export const dismissShownAlerts = () => Notifications.dismissAllNotificationsAsync();

/** Calls `handler` with the screen of each alert that she taps, the one that launched the app included. */
export function onAlertOpened(handler) {
    function open(response) {
        const screen = response?.notification.request.content.data?.opens;
        if (!screen) return;
        Notifications.clearLastNotificationResponse();
        handler(screen);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
}
