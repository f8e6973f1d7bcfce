import * as SecureStore from "expo-secure-store";

export const readVault = (key) => SecureStore.getItemAsync(key);

export const writeVault = (key, text) => SecureStore.setItemAsync(key, text);

export const emptyVault = (key) => SecureStore.deleteItemAsync(key);
