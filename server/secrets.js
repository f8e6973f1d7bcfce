import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { lanes } from "./lanes.js";

/** One of OWASP's scrypt settings, the one that needs 16 MB. Each hash records its own, so it can be raised. */
const COST = { N: 2 ** 14, r: 8, p: 5 };

/** Hashes queue for two of Node's four worker threads. Compression and files, and so every page, need the others. */
const inTurn = lanes(2);

/** New passwords may fill only half the queue, so that a flood of sign-ups leaves room to sign in. */
const LONGEST_QUEUE = { toMake: 16, toCheck: 32 };

const derive = (password, salt, cost, longestQueue) =>
    inTurn(longestQueue, () => promisify(scrypt)(password.normalize("NFKC"), salt, 32, cost));

export const digest = (text) => createHash("sha256").update(text).digest("base64url");

/** Digests are compared, so that the time taken tells nothing of how much of a guess was right. */
export const isSameSecret = (a, b) => digest(a) === digest(b);

export const newToken = () => randomBytes(32).toString("base64url");

export async function hashPassword(password) {
    const salt = randomBytes(16).toString("base64url");
    const hash = await derive(password, salt, COST, LONGEST_QUEUE.toMake);
    return ["scrypt", COST.N, COST.r, COST.p, salt, hash.toString("base64url")].join("$");
}

/** Takes as long when there is no `stored` hash, so timing doesn't tell which e-mails have accounts. */
export async function passwordMatches(password, stored) {
    if (!stored) return derive(password, "", COST, LONGEST_QUEUE.toCheck).then(() => false);
    const [, N, r, p, salt, hash] = stored.split("$");
    const derived = await derive(
        password,
        salt,
        { N: Number(N), r: Number(r), p: Number(p) },
        LONGEST_QUEUE.toCheck,
    );
    return timingSafeEqual(derived, Buffer.from(hash, "base64url"));
}
