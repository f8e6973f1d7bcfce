// Where a test server keeps its data: a folder with SQLite or, with TEST_POSTGRES_URL, a database of its own.
import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

const POSTGRES_URL = process.env.TEST_POSTGRES_URL;
const folders = [];

process.once("exit", () => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export const isPostgres = Boolean(POSTGRES_URL);

export function tempFolder() {
    folders.push(mkdtempSync(join(tmpdir(), "salon-")));
    return folders.at(-1);
}

/** The settings for new, empty storage, or for a copy of `original`, whose server must be stopped. */
export async function newStorage(original) {
    const DATA_DIR = tempFolder();
    if (!isPostgres) {
        if (original) cpSync(original.DATA_DIR, DATA_DIR, { recursive: true });
        return { DATA_DIR, DATABASE_URL: "" };
    }
    const url = new URL(POSTGRES_URL);
    url.pathname = `salon_${randomUUID().replaceAll("-", "")}`;
    const nameOf = (address) => new URL(address).pathname.slice(1);
    const admin = new pg.Client(POSTGRES_URL);
    await admin.connect();
    await admin.query(
        `CREATE DATABASE ${nameOf(url)} TEMPLATE ${original ? nameOf(original.DATABASE_URL) : "template0"}`,
    );
    await admin.end();
    return { DATA_DIR, DATABASE_URL: url.href };
}
