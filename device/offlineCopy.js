/** On a phone the app is installed whole. */
export function keepForOffline() {}
