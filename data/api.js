// The server's calls, and the one place that decides whether a reply came from it: a proxy or a Wi-Fi login
// page can answer anything, with any status.
import { create } from "axios";
import * as z from "zod";
import { ERROR_SOURCE } from "../core/errorSource.js";

const TIMEOUT_MS = 30_000;

const ownError = z.object({
    error: z.string(),
    field: z.string().optional(),
    source: z.literal(ERROR_SOURCE),
});

const replyOf = (body) => z.object({ status: z.literal(200), data: z.looseObject(body) });
const emptyReply = z.object({ status: z.literal(204) });
const sessionReply = replyOf({ token: z.string().min(1), ownerId: z.string().min(1) });
const mailReply = replyOf({ mail: z.boolean() });
const passwordReply = replyOf({ passwordChanged: z.literal(true) });
const syncReply = replyOf({
    cursor: z.int(),
    more: z.boolean(),
    serverTime: z.int(),
    records: z.array(z.any()),
    refused: z.array(z.any()),
});

/** What the server's own proxy says when it was reached and couldn't serve. 511 is a Wi-Fi login page. */
const isHostFailure = (status) => status === 413 || (status >= 500 && status !== 511);

/**
 * A call that failed. `status` is the HTTP status, whoever sent it, so it proves nothing alone. `answer` is
 * `{ error, field }`, and is there only when our server sent it.
 */
export class ApiError extends Error {
    constructor({ status, data } = {}) {
        super(status ? `Call answered with ${status}` : "Call not answered");
        this.name = "ApiError";
        this.status = status;
        this.answer = ownError.safeParse(data).data;
        this.isOffline = !this.answer && !isHostFailure(status);
        this.isSessionEnded = Boolean(this.answer) && status === 401;
        this.isAccountGone = Boolean(this.answer) && status === 410;
    }
}

/** Each call resolves to a body of the expected shape, or rejects with an `ApiError`. */
export function createApi(baseURL, token) {
    const http = create({
        baseURL,
        timeout: TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
    });

    async function call(expected, request) {
        const response = await http.request(request).catch((error) => {
            throw new ApiError(error.response);
        });
        const reply = expected.safeParse(response);
        if (!reply.success) throw new ApiError(response);
        return reply.data.data;
    }

    const post =
        (url, expected) =>
        (data = {}) =>
            call(expected, { method: "POST", url, data });
    const sync = post("/sync", syncReply);

    /** Anyone can send a bare 204, so only the server's own 410 shows that the account is gone. */
    async function deleteAccount() {
        try {
            await call(emptyReply, { method: "DELETE", url: "/account" });
            await sync();
        } catch (error) {
            if (error.isAccountGone) return;
            throw error;
        }
        throw new ApiError({ status: 204 });
    }

    return {
        signUp: post("/auth/signup", sessionReply),
        signIn: post("/auth/signin", sessionReply),
        requestCode: post("/auth/reset", mailReply),
        reset: post("/auth/reset", sessionReply),
        signOut: post("/auth/signout", emptyReply),
        changePassword: post("/account/password", passwordReply),
        exportLink: post("/export", replyOf({ path: z.string().startsWith("/export/") })),
        sync,
        deleteAccount,
    };
}
