/** On a phone SQLite is part of the app, so there is nothing to load. */
export async function watchDatabaseEngine() {}
