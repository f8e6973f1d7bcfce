import { createApi } from "../../data/api.js";
import { syncBook } from "../../data/syncClient.js";
import { openPhone } from "./phone.js";

export const postTo = ({ url }, { token }) => createApi(url, token).sync;

/** Two phones on one account, in step, and a function that brings them into step again. */
export async function twoPhones(server, owner) {
    const phones = [await openPhone(owner), await openPhone(owner)];
    async function syncBoth() {
        for (const phone of [...phones, ...phones, phones[0]]) await syncBook(phone, postTo(server, owner));
    }
    await syncBoth();
    return [...phones, syncBoth];
}
