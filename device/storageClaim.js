/** On a phone the app's files are its own. */
export async function claimStorage() {}

export const isStorageSafe = async () => true;
