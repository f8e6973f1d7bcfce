// The one send path: every WhatsApp message, from any screen, goes through sendMessage.
import { create } from "zustand";
import { composeMessage, holeIn } from "../core/messaging/compose";
import { Refusal } from "../core/refusal";
import { saveClient } from "../data/edits/clients";
import { retractMessages } from "../data/edits/messages";
import { updateBusiness } from "../data/edits/setup";
import { serverUrl } from "../device/serverAddress";
import { copyText } from "../device/system";
import { CHAT_FAILURE, openChat } from "../device/whatsapp";
import { actionOf, currentSetup, useSetup, writeBook } from "./book";
import { attempt } from "./errors";
import { recordMessage } from "./messageLog";
import { ask } from "./sheets";
import { showToast } from "./toast";

/** Her last send or skip, `{ draft, ids, skipped }`, which she can undo on the spot. */
export const useLastHandled = create(() => null);

export const forgetLastHandled = () => useLastHandled.setState(null, true);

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
export async function sendMessage(draft, business = currentSetup().business) {
    const { client } = draft;
    const hole = holeIn(draft, currentSetup());
    if (hole) throw new Refusal(hole);
    if (draft.kind === "pix" && !business.pixKey) {
        const goOn = (pix) => sendMessage(draft, { ...business, ...pix });
        return ask("pixKey", { onSave: savingThen(actionOf(updateBusiness), goOn) });
    }
    if (!client.phone) {
        const save = ({ phone }) => writeBook(saveClient, { id: client.id, phone });
        const goOn = ({ phone }) => sendMessage({ ...draft, client: { ...client, phone } }, business);
        return ask("phone", { client, onSave: savingThen(save, goOn) });
    }
    const text = composeMessage(draft, { business, templates: currentSetup().templates, serverUrl });
    const recorded = recordMessage(draft, text);
    const isOpened = await openOrCopy(client.phone, text, recorded);
    const id = await recorded;
    if (!id) return undefined;
    if (!isOpened) return writeBook(retractMessages, [id]);
    return useLastHandled.setState({ draft, ids: [id], skipped: false }, true);
}

/** "Testar comigo": her own chat, and no stamp. */
export const sendToMyself = (text) => openOrCopy(currentSetup().business.whatsappPhone, text);

export async function skipMessage(draft) {
    const id = await recordMessage(draft);
    if (id) useLastHandled.setState({ draft, ids: [id], skipped: true }, true);
}

/** "Não enviei", and the undoing of a skip. */
export async function takeBack({ ids }) {
    forgetLastHandled();
    await writeBook(retractMessages, ids);
}

/** The words that `sendMessage` would send for a draft, or would with another `body`. */
export function useMessageText(draft, body) {
    const { business, templates } = useSetup();
    return composeMessage(draft, { business, templates, serverUrl }, body);
}
