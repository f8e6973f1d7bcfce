import { isIP } from "node:net";
import { homedir } from "node:os";
import { join } from "node:path";
import * as z from "zod";

/** A problem that the operator can mend; its message is the whole report. */
export class SetupError extends Error {}

const whole = (max, fallback) =>
    z
        .string()
        .refine(
            (text) => /^\d+$/.test(text) && Number(text) <= max,
            `must be a whole number from 0 to ${max}`,
        )
        .transform(Number)
        .default(fallback);

const url = (...schemes) =>
    z
        .string()
        .regex(new RegExp(`^(${schemes.join("|")})://`), `must be a URL that starts with ${schemes[0]}://`)
        .optional();

const isProxyAddress = (entry) =>
    ["loopback", "uniquelocal"].includes(entry) || isIP(entry.replace(/\/\d+$/, "")) > 0;

function readTrustProxy(text, context) {
    if (["false", "0"].includes(text)) return false;
    // Trusting every hop would let a visitor choose her own address with a header.
    if (["true", "1"].includes(text)) return ["loopback", "uniquelocal"];
    const entries = text.split(",").map((entry) => entry.trim());
    if (!entries.every(isProxyAddress)) context.addIssue("must be true, false or a list of proxy addresses");
    return entries;
}

const environment = z.object({
    PORT: whole(65535, 3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default(join(homedir(), ".salon-booking-finance")),
    DATABASE_URL: url("postgres", "postgresql"),
    SMTP_URL: url("smtp", "smtps"),
    MAIL_FROM: z.string().optional(),
    TRUST_PROXY: z.string().toLowerCase().transform(readTrustProxy).default(false),
    RATE_LIMIT: whole(1_000_000, 1200),
});

/** The settings under their variables' names. An empty variable counts as unset. */
export function readSettings(env) {
    const given = Object.keys(environment.shape).map((name) => [name, env[name]?.trim() || undefined]);
    const { data, error } = environment.safeParse(Object.fromEntries(given));
    if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
    return data;
}
