import { Platform } from "react-native";
import { expoNotifications, tray } from "./support/fakeNotifications";

const EVENING = { id: "evening", at: "2040-05-13T21:00:00.000Z", title: "Amanhã", body: "1 lembrete" };

/** The module as a new process finds it, on the same phone. */
function launch() {
    jest.resetModules();
    jest.doMock("expo-notifications", () => expoNotifications);
    jest.doMock("expo", () => ({ isRunningInExpoGo: () => tray.isExpoGo }));
    return require("../../device/notifications");
}

afterEach(() => {
    tray.isExpoGo = false;
});

test("alerts ring after a force-stop, and are posted only once in a launch", async () => {
    await launch().scheduleAlerts([EVENING]);
    if (Platform.OS === "android") tray.armed.clear();

    const post = jest.spyOn(expoNotifications, "scheduleNotificationAsync");
    const { scheduleAlerts } = launch();
    await scheduleAlerts([EVENING]);
    await scheduleAlerts([EVENING]);
    expect([...tray.armed]).toEqual(["evening"]);
    expect(post.mock.calls.length).toBeLessThan(2);
});

test("Expo Go, which can't make the channel on Android, may still show alerts", async () => {
    tray.isExpoGo = true;
    expect(await launch().notificationsAllowed({ mayAsk: true })).toBe(true);
});
