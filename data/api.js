import { create } from "axios";

const TIMEOUT_MS = 30_000;

/** The server's calls. Each resolves to the reply's body, or rejects with axios's error. */
export function createApi(baseURL, token) {
    const http = create({
        baseURL,
        timeout: TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    const post =
        (path) =>
        async (body = {}) =>
            (await http.post(path, body)).data;
    return {
        signUp: post("/auth/signup"),
        signIn: post("/auth/signin"),
        reset: post("/auth/reset"),
        signOut: post("/auth/signout"),
        sync: post("/sync"),
        deleteAccount: () => http.delete("/account"),
    };
}
