import {
    passwordChangeForm,
    resetForm,
    resetRequestForm,
    signInForm,
    signUpForm,
} from "../../core/forms/account.js";
import { loggable, parseInput } from "../errors.js";
import { asAttempt } from "../throttle.js";
import { changePassword, deleteAccount, signIn, signUp, signUpLimits } from "./accounts.js";
import { completeReset, countResetRequest, issueResetCode } from "./reset.js";
import { endSession, requireSession } from "./sessions.js";

export async function accountRoutes(app, { db, mailCode, limitsSignUps }) {
    const signedIn = { onRequest: requireSession(db) };

    app.post("/auth/signup", async (request) => {
        const form = parseInput(signUpForm, request.body);
        const create = () => signUp(db, form);
        return limitsSignUps ? asAttempt(db, signUpLimits(request.address), create) : create();
    });

    app.post("/auth/signin", (request) => signIn(db, parseInput(signInForm, request.body), request.address));

    app.post("/auth/reset", async (request) => {
        if (request.body?.code !== undefined) return completeReset(db, parseInput(resetForm, request.body));
        const { email } = parseInput(resetRequestForm, request.body);
        if (!mailCode) return { mail: false };
        await countResetRequest(db, email, request.address);
        // Not awaited: neither the answer nor its timing tells whether the e-mail has an account.
        issueResetCode(db, email)
            .then((code) => code && mailCode(email, code))
            .catch((error) => request.log.error({ failure: loggable(error) }, "reset mail failed"));
        return { mail: true };
    });

    app.post("/auth/signout", signedIn, async (request, reply) => {
        await endSession(db, request.session);
        return reply.code(204).send();
    });

    app.post("/account/password", signedIn, async (request) => {
        await changePassword(
            db,
            request.session,
            parseInput(passwordChangeForm, request.body),
            request.address,
        );
        return { passwordChanged: true };
    });

    app.delete("/account", signedIn, async (request, reply) => {
        await deleteAccount(db, request.session.owner_id);
        return reply.code(204).send();
    });
}
