// The one send path: every WhatsApp message, from any screen, goes through sendMessage.
import { create } from "zustand";
import { composeMessage } from "../core/messaging/compose";
import { saveClient } from "../data/edits/clients";
import { retractMessage } from "../data/edits/messages";
import { updateBusiness } from "../data/edits/setup";
import { serverUrl } from "../device/serverAddress";
import { copyText } from "../device/system";
import { CHAT_FAILURE, openChat } from "../device/whatsapp";
import { actionOf, currentSetup, useSetup, writeBook } from "./book";
import { attempt } from "./errors";
import { recordMessage } from "./messageLog";
import { ask } from "./sheets";
import { showToast } from "./toast";

/** Longer than a double tap, whose second half would otherwise land on the next person's row. */
const SETTLE_MS = 500;

export const useIsSending = create(() => false);

async function oneAtATime(work) {
    if (useIsSending.getState()) return;
    useIsSending.setState(true, true);
    try {
        await work();
    } finally {
        setTimeout(() => useIsSending.setState(false, true), SETTLE_MS);
    }
}

async function openOrCopy(phone, text, recorded) {
    if (await openChat(phone, text, recorded)) return true;
    const isCopied = await copyText(text);
    showToast(isCopied ? `${CHAT_FAILURE} A mensagem foi copiada.` : CHAT_FAILURE);
    return false;
}

/** A sheet's `onSave`: it saves and goes on in the same tap, since a browser opens no tab after a wait. */
const savingThen = (save, goOn) => (values) => {
    const saving = save(values);
    attempt(() => goOn(values));
    return saving;
};

/** Opens the client's chat with the draft's words, asking first only for a missing PIX key or phone. */
export function sendMessage(draft, business = currentSetup().business) {
    const { client } = draft;
    if (draft.kind === "pix" && !business.pixKey) {
        const goOn = (pix) => sendMessage(draft, { ...business, ...pix });
        return ask("pixKey", { onSave: savingThen(actionOf(updateBusiness), goOn) });
    }
    if (!client.phone) {
        const save = ({ phone }) => writeBook(saveClient, { id: client.id, phone });
        const goOn = ({ phone }) => sendMessage({ ...draft, client: { ...client, phone } }, business);
        return ask("phone", { client, onSave: savingThen(save, goOn) });
    }
    return oneAtATime(async () => {
        const text = composeMessage(draft, { business, templates: currentSetup().templates, serverUrl });
        const recorded = recordMessage(draft, text);
        const isOpened = await openOrCopy(client.phone, text, recorded);
        const messageId = await recorded;
        if (!isOpened && messageId) await writeBook(retractMessage, messageId);
    });
}

/** "Testar comigo": her own chat, and no stamp. */
export const sendToMyself = (text) =>
    oneAtATime(() => openOrCopy(currentSetup().business.whatsappPhone, text));

export const skipMessage = (draft) => oneAtATime(() => recordMessage(draft));

/** "Não enviei", and the undoing of a skip. */
export const takeBackMessage = (message) => oneAtATime(() => writeBook(retractMessage, message.id));

/** The words that `sendMessage` would send for a draft, or would with another `body`. */
export function useMessageText(draft, body) {
    const { business, templates } = useSetup();
    return composeMessage(draft, { business, templates, serverUrl }, body);
}
