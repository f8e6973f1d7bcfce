import { randomInt } from "node:crypto";
import { RESET_CODE_DIGITS } from "../../core/forms/account.js";
import { Refusal } from "../../core/refusal.js";
import { HOUR, MINUTE } from "../../core/time.js";
import { digest, hashPassword } from "../secrets.js";
import { countAttempt, forgetSubjects } from "../throttle.js";
import { findAccount, replacePassword, withAccountLock } from "./accounts.js";
import { startSession } from "./sessions.js";

export const CODE_MINUTES = 15;
const TRIES = 5;
const TOO_MANY = "Muitos códigos pedidos. Use o último que chegou ou espere uma hora.";

const wrongCode = () => new Refusal("Código incorreto ou vencido. Confira ou peça outro.", { field: "code" });

export const countResetRequest = (db, email, address) =>
    countAttempt(db, {
        subject: email,
        windowMs: HOUR,
        limits: [
            { key: `reset ${email}`, max: 5, message: TOO_MANY },
            { key: `reset ${address}`, max: 30, message: TOO_MANY },
        ],
    });

/** A new code, which replaces any earlier one; null when the e-mail has no account. */
export async function issueResetCode(db, email) {
    const account = await findAccount(db, email);
    if (!account) return null;
    const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, "0");
    const fields = {
        code_hash: digest(account.id + code),
        expires_at: Date.now() + CODE_MINUTES * MINUTE,
        tries: 0,
    };
    await db
        .insertInto("reset_codes")
        .values({ owner_id: account.id, ...fields })
        .onConflict((conflict) => conflict.column("owner_id").doUpdateSet(fields))
        .execute();
    return code;
}

/** Sets the password, ends every other session and starts a new one. */
export async function completeReset(db, { email, code, password }) {
    const ownerId = (await findAccount(db, email))?.id ?? "";
    const issued = await db
        .updateTable("reset_codes")
        .set((row) => ({ tries: row("tries", "+", 1) }))
        .where("owner_id", "=", ownerId)
        .where("tries", "<", TRIES)
        .where("expires_at", ">", Date.now())
        .returning("code_hash")
        .executeTakeFirst();
    if (issued?.code_hash !== digest(ownerId + code)) throw wrongCode();

    const passwordHash = await hashPassword(password);
    return withAccountLock(db, ownerId, async (trx) => {
        const used = await trx.deleteFrom("reset_codes").where("owner_id", "=", ownerId).executeTakeFirst();
        if (!used.numDeletedRows) throw wrongCode();
        await replacePassword(trx, ownerId, passwordHash);
        await forgetSubjects(trx, [email]);
        return startSession(trx, ownerId);
    });
}
