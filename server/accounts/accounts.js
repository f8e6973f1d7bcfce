import { randomUUID } from "node:crypto";
import { FORMAT } from "../../core/records.js";
import { Refusal } from "../../core/refusal.js";
import { HOUR, MINUTE } from "../../core/time.js";
import { dropDeletedPages } from "../database.js";
import { hashPassword, passwordMatches } from "../secrets.js";
import { asAttempt, forgetAttempt, forgetSubjects } from "../throttle.js";
import { accountGone, endOtherSessions, retireTokens, startSession } from "./sessions.js";

const TOO_MANY = "Muitas tentativas. Espere 15 minutos ou redefina a senha.";

export const findAccount = (db, email) =>
    db.selectFrom("accounts").selectAll().where("email", "=", email).executeTakeFirst();

/**
 * Runs `work(trx, account)` in a transaction that first updates the account's row. That lock puts one owner's
 * writes in a line across server processes: it keeps the cursor in order and stops double bookings.
 */
export const withAccountLock = (db, ownerId, work) =>
    db.transaction().execute(async (trx) => {
        const account = await trx
            .updateTable("accounts")
            .set((row) => ({ cursor: row.ref("cursor") }))
            .where("id", "=", ownerId)
            .returningAll()
            .executeTakeFirst();
        if (!account) throw accountGone();
        return work(trx, account);
    });

export const signUpLimits = (address) => ({
    subject: address,
    windowMs: HOUR,
    limits: [
        {
            key: `signup ${address}`,
            max: 40,
            message: "Muitas contas foram criadas desta conexão. Tente de novo em uma hora.",
        },
    ],
});

export async function signUp(db, { email, password }) {
    const account = await db
        .insertInto("accounts")
        .values({
            id: randomUUID(),
            email,
            password_hash: await hashPassword(password),
            cursor: 0,
            format: FORMAT,
        })
        .onConflict((conflict) => conflict.column("email").doNothing())
        .returning("id")
        .executeTakeFirst();
    if (!account) throw new Refusal("Já existe uma conta com este e-mail.", { field: "email", status: 409 });
    return startSession(db, account.id);
}

/** The account, if this is its password. Wrong guesses share one set of limits, wherever they are made. */
function accountWithPassword(db, { email, password }, address) {
    const limits = {
        subject: email,
        windowMs: 15 * MINUTE,
        limits: [
            { key: `signin ${email} ${address}`, max: 10, message: TOO_MANY },
            { key: `signin ${email}`, max: 50, message: TOO_MANY },
            { key: `signin ${address}`, max: 100, message: TOO_MANY },
        ],
    };
    return asAttempt(db, limits, async (attempt) => {
        const account = await findAccount(db, email);
        if (!(await passwordMatches(password, account?.password_hash))) return null;
        await forgetAttempt(db, attempt);
        return account;
    });
}

export async function signIn(db, credentials, address) {
    const account = await accountWithPassword(db, credentials, address);
    if (!account) throw new Refusal("E-mail ou senha incorretos.", { field: "password", status: 401 });
    return startSession(db, account.id);
}

/** Whatever was got with the old password goes with it: any reset code or download link, and every session but `keptSession`. */
export async function replacePassword(trx, ownerId, passwordHash, keptSession) {
    await trx
        .updateTable("accounts")
        .set({ password_hash: passwordHash })
        .where("id", "=", ownerId)
        .execute();
    for (const table of ["reset_codes", "export_links"])
        await trx.deleteFrom(table).where("owner_id", "=", ownerId).execute();
    await endOtherSessions(trx, ownerId, keptSession);
}

// Not a 401, which tells a phone that its session has ended.
const wrongPassword = () => new Refusal("Esta não é a sua senha atual.", { field: "currentPassword" });

export async function changePassword(db, session, { currentPassword, password }, address) {
    const owner = await db
        .selectFrom("accounts")
        .select("email")
        .where("id", "=", session.owner_id)
        .executeTakeFirst();
    if (!owner) throw accountGone();
    const checked = await accountWithPassword(db, { email: owner.email, password: currentPassword }, address);
    if (!checked) throw wrongPassword();
    const passwordHash = await hashPassword(password);
    await withAccountLock(db, session.owner_id, (trx, account) => {
        // Hashing is too slow to do under the lock, so a reset or another change may have come first.
        if (account.password_hash !== checked.password_hash) throw wrongPassword();
        return replacePassword(trx, account.id, passwordHash, session);
    });
}

/** Records, sessions and reset codes go by cascade. Only ownerless hashes of the tokens stay. */
export async function deleteAccount(db, ownerId) {
    await withAccountLock(db, ownerId, async (trx, account) => {
        await retireTokens(trx, ownerId);
        await forgetSubjects(trx, [ownerId, account.email]);
        await trx.deleteFrom("accounts").where("id", "=", ownerId).execute();
    });
    await dropDeletedPages(db);
}
