import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// Whether our own server answers is all that matters, so NetInfo needn't probe anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `handler(isConnected)` now and on each change. Each of these returns a function that stops listening. */
export const onConnection = (handler) =>
    NetInfo.addEventListener((state) => handler(state.isConnected !== false));

const onAppState = (wanted) => (handler) => {
    const subscription = AppState.addEventListener("change", (state) => state === wanted && handler());
    return () => subscription.remove();
};

export const onForeground = onAppState("active");

export const onBackground = onAppState("background");
