// Sessions that the server ended while their books stay on this phone. The token is kept because only it
// can ask whether the account has since been deleted.
import { createApi } from "../../data/api";
import { serverUrl } from "../../device/serverAddress";
import { emptyVault, readVault, writeVault } from "../../device/sessionVault";

const KEY = "endedSessions";

/** Each is `{ email, ownerId, token, unsent }`, the latest last. */
export const endedSessions = async () => JSON.parse(await readVault(KEY)) ?? [];

const allBut = async (email) => (await endedSessions()).filter((ended) => ended.email !== email);

const keep = (sessions) =>
    sessions.length > 0 ? writeVault(KEY, JSON.stringify(sessions)) : emptyVault(KEY);

export const rememberEnded = async (session) => keep([...(await allBut(session.email)), session]);

export const forgetEnded = async (email) => keep(await allBut(email));

/** Rejects when the server didn't say either way. */
export async function wasDeleted({ token }) {
    try {
        await createApi(serverUrl, token).sync({ cursor: 0, records: [] });
        return false;
    } catch (error) {
        if (error.isAccountGone || error.isSessionEnded) return error.isAccountGone;
        throw error;
    }
}
