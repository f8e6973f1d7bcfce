import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sqliteDatabase } from "../../support/sqliteDatabase.js";

export const folder = mkdtempSync(join(tmpdir(), "salon-phone-"));
export const secrets = new Map();
export const disk = { isFull: false };

export const sqlite = {
    async openDatabaseAsync(name) {
        const database = sqliteDatabase(join(folder, name));
        const runAsync = (...query) =>
            disk.isFull ? Promise.reject(new Error("database or disk is full")) : database.runAsync(...query);
        return { ...database, runAsync };
    },
    deleteDatabaseAsync: async (name) => rmSync(join(folder, name)),
};

export const secureStore = {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
};
