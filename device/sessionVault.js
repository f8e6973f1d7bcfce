import * as SecureStore from "expo-secure-store";

const KEY = "session";

export const readVault = () => SecureStore.getItemAsync(KEY);

export const writeVault = (text) => SecureStore.setItemAsync(KEY, text);

export const emptyVault = () => SecureStore.deleteItemAsync(KEY);
