// Copies the database of a server that may be running. It never migrates or changes the original.
import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import { devNull } from "node:os";
import { dirname, join, resolve } from "node:path";
import { mustHaveDatabase, openSqlite, placeOf, sqliteFile } from "./database.js";
import { SetupError } from "./settings.js";

function withSqlite(file, work) {
    const database = openSqlite(file, { fileMustExist: true });
    try {
        return work(database);
    } finally {
        database.close();
    }
}

function copySqlite({ DATA_DIR }, copy) {
    withSqlite(sqliteFile(DATA_DIR), (database) => database.prepare("VACUUM INTO ?").run(copy));
    return withSqlite(copy, (database) => {
        const verdict = database.pragma("integrity_check", { simple: true });
        if (verdict !== "ok") throw new Error(`the copy is damaged (${verdict})`);
        return database.prepare("SELECT count(*) FROM accounts").pluck().get();
    });
}

function runTool(tool, args, env) {
    const { error, status, stdout, stderr } = spawnSync(tool, args, {
        env: { ...process.env, ...env },
        encoding: "utf8",
        maxBuffer: Infinity,
    });
    if (error?.code === "ENOENT") throw new Error(`${tool} is missing. Install PostgreSQL's client tools`);
    if (status !== 0) throw error ?? new Error(stderr.trim().replaceAll(/\s+/g, " "));
    return stdout;
}

function copyPostgres({ DATABASE_URL }, copy) {
    // Arguments are visible to the machine's other users, so the password goes in the environment.
    const [, start, password, end] = DATABASE_URL.match(/^(\w+:\/\/[^:/]*):([^/]*)(@.*)$/) ?? [];
    const [url, env] = password
        ? [start + end, { PGPASSWORD: decodeURIComponent(password) }]
        : [DATABASE_URL];
    runTool("pg_dump", ["--format=custom", "--no-password", `--file=${copy}`, `--dbname=${url}`], env);
    runTool("pg_restore", [`--file=${devNull}`, copy]);
    const script = runTool("pg_restore", ["--data-only", "--table=accounts", "--file=-", copy]);
    const [, rows] = script.match(/^COPY .*\n([^]*?)^\\\.$/m) ?? [];
    if (rows === undefined) throw new Error("it has no table of accounts");
    return rows.split("\n").length - 1;
}

/** A folder gets a file named after the time, in UTC. */
function pathFor({ DATABASE_URL }, target) {
    const name = `salon-${new Date().toISOString().slice(0, 19).replaceAll(":", "")}Z.${DATABASE_URL ? "dump" : "sqlite"}`;
    const isFolder = target.endsWith("/") || statSync(target, { throwIfNoEntry: false })?.isDirectory();
    return resolve(target, isFolder ? name : "");
}

/** Returns the copy's `path` and its number of `accounts`. The file appears only once it has been read back whole. */
export function backUp(settings, target) {
    const path = pathFor(settings, target);
    if (existsSync(path)) throw new SetupError(`${path} already exists. Name a new file.`);
    mustHaveDatabase(settings);
    let folder;
    try {
        folder = mkdtempSync(join(dirname(path), ".backup-"));
        const copy = join(folder, "copy");
        writeFileSync(copy, "", { mode: 0o600 });
        const accounts = (settings.DATABASE_URL ? copyPostgres : copySqlite)(settings, copy);
        // Appending nothing flushes the copy to disk before it takes its name.
        writeFileSync(copy, "", { flag: "a", flush: true });
        renameSync(copy, path);
        return { path, accounts };
    } catch (error) {
        throw new SetupError(`Can't back up the database ${placeOf(settings)}: ${error.message}.`);
    } finally {
        if (folder) rmSync(folder, { recursive: true });
    }
}
