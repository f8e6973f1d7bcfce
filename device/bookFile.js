export { randomUUID as newId } from "expo-crypto";
export { deleteDatabaseAsync as deleteBookFile, openDatabaseAsync as openBookFile } from "expo-sqlite";
