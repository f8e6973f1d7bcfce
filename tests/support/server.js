import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { sql } from "kysely";
import { openDatabase } from "../../server/database.js";
import { spawnServer } from "./serverProcess.js";
import { newStorage } from "./storage.js";

export const CLI = fileURLToPath(new URL("../../server/cli.js", import.meta.url));
export const PASSWORD = "uma senha comprida";

/** `call("POST /sync", body, { token })` gives `{ status, body }`. A string body is sent as it is. */
export function callerOf(url) {
    return async (route, body, { token, headers } = {}) => {
        const [method, path] = route.split(" ");
        const response = await fetch(url + path, {
            method,
            headers: {
                ...(body !== undefined && { "content-type": "application/json" }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers,
            },
            body: typeof body === "string" ? body : JSON.stringify(body),
        });
        const isJson = response.headers.get("content-type")?.includes("json");
        return { status: response.status, body: await (isJson ? response.json() : response.text()) };
    };
}

/** The real server in its own process, on new storage unless `settings` names some. */
export async function startTestServer(settings = {}, command = CLI) {
    const env = { ...(settings.DATA_DIR ? {} : await newStorage()), ...settings };
    const server = await spawnServer(process.execPath, [command], { env });
    const call = callerOf(server.url);
    return {
        ...server,
        env,
        call,
        async signUp(email = `${randomUUID()}@example.com`) {
            const { token, ownerId } = (await call("POST /auth/signup", { email, password: PASSWORD })).body;
            const sync = async (records = [], cursor = 0) =>
                (await call("POST /sync", { cursor, records }, { token })).body;
            return { email, token, ownerId, sync };
        },
    };
}

/** Runs `work` on a second connection to a server's database. */
export async function withDatabase(settings, work) {
    const db = await openDatabase(settings);
    return work(db).finally(() => db.destroy());
}

/** Every row of every table, by table. */
export const dumpDatabase = (settings) =>
    withDatabase(settings, async (db) => {
        const tables = await db.introspection.getTables();
        const rowsOf = async ({ name }) => [
            name,
            (await sql`SELECT * FROM ${sql.table(name)}`.execute(db)).rows,
        ];
        return Object.fromEntries(await Promise.all(tables.map(rowsOf)));
    });
