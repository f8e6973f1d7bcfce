import { spawn } from "node:child_process";
import { once } from "node:events";

/** Starts a server command on a free loopback port, and resolves once it has printed its address. */
export async function spawnServer(command, args, { env, cwd } = {}) {
    const quiet = { PORT: "0", HOST: "127.0.0.1", RATE_LIMIT: "0", SMTP_URL: "", DATABASE_URL: "" };
    const child = spawn(command, args, { cwd, env: { ...process.env, ...quiet, ...env } });
    const closed = once(child, "close");
    let output = "";
    const url = await new Promise((resolve, reject) => {
        const listen = (chunk) => {
            output += chunk;
            const [address] = output.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
            if (address) resolve(address);
        };
        child.stdout.on("data", listen);
        child.stderr.on("data", listen);
        closed.then(() => reject(new Error(`The server ended: ${output}`)), reject);
    });
    return {
        url,
        pid: child.pid,
        output: () => output,
        /** Resolves to the exit code. */
        async stop(signal = "SIGTERM") {
            child.kill(signal);
            return (await closed)[0];
        },
    };
}
