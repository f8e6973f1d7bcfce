export const readVault = async (key) => localStorage.getItem(key);

export const writeVault = async (key, text) => localStorage.setItem(key, text);

export const emptyVault = async (key) => localStorage.removeItem(key);
