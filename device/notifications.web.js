// A browser can't schedule notifications. The counts and badges in the app work without them.
export const HAS_NOTIFICATIONS = false;

export const notificationsAllowed = async () => false;

export async function postAlert() {}

export async function scheduleAlerts() {}

export async function dismissShownAlerts() {}

export const onAlertOpened = () => () => {};
