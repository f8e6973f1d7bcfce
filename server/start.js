import { isIPv6 } from "node:net";
import { buildApp } from "./app.js";
import { openDatabase } from "./database.js";
import { SetupError } from "./settings.js";
import { upgradeAccounts } from "./upgrade.js";

const GRACE_MS = 5000;

/** Closing waits for every connection, so each is ended once it has its answer, and the rest after a grace period. */
async function stop(app, db) {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(cutOff);
    await db.destroy();
}

/** Opens the database and listens. Returns the server's `url` and a `stop` function. */
export async function startServer(settings) {
    const { HOST: host, PORT: port } = settings;
    const db = await openDatabase(settings);
    try {
        await upgradeAccounts(db);
        const app = await buildApp(db, settings);
        await app.listen({ host, port });
        const shownHost = ["0.0.0.0", "::"].includes(host) ? "localhost" : host;
        return {
            url: `http://${isIPv6(shownHost) ? `[${shownHost}]` : shownHost}:${app.server.address().port}`,
            stop: () => stop(app, db),
        };
    } catch (error) {
        await db.destroy();
        if (error.code === "EADDRINUSE")
            throw new SetupError(`Port ${port} is taken. Set PORT to another one.`);
        if (error.syscall)
            throw new SetupError(`Can't listen on HOST ${host}, PORT ${port} (${error.code}).`);
        throw error;
    }
}
