const KEY = "session";

export const readVault = async () => localStorage.getItem(KEY);

export const writeVault = async (text) => localStorage.setItem(KEY, text);

export const emptyVault = async () => localStorage.removeItem(KEY);
