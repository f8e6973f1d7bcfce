import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

/** One of OWASP's scrypt settings, the one that needs 16 MB. Each hash records its own, so it can be raised. */
const COST = { N: 2 ** 14, r: 8, p: 5 };

/** Hashes queue for two of Node's four worker threads. Compression and files, and so every page, need the others. */
const lanes = [Promise.resolve(), Promise.resolve()];

function derive(password, salt, cost) {
    const hash = lanes.shift().then(() => promisify(scrypt)(password.normalize("NFKC"), salt, 32, cost));
    lanes.push(hash.catch(() => {}));
    return hash;
}

export const digest = (text) => createHash("sha256").update(text).digest("base64url");

/** Digests are compared, so that the time taken tells nothing of how much of a guess was right. */
export const isSameSecret = (a, b) => digest(a) === digest(b);

export const newToken = () => randomBytes(32).toString("base64url");

export async function hashPassword(password) {
    const salt = randomBytes(16).toString("base64url");
    const hash = await derive(password, salt, COST);
    return ["scrypt", COST.N, COST.r, COST.p, salt, hash.toString("base64url")].join("$");
}

/** Takes as long when there is no `stored` hash, so timing doesn't tell which e-mails have accounts. */
export async function passwordMatches(password, stored) {
    if (!stored) return hashPassword(password).then(() => false);
    const [, N, r, p, salt, hash] = stored.split("$");
    const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(derived, Buffer.from(hash, "base64url"));
}
