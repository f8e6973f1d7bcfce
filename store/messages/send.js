// The one send path: every WhatsApp message, from any screen, goes through sendMessage.
import { composeMessage, detailToAsk, holeIn } from "../../core/messaging/compose";
import { isNotice } from "../../core/messaging/heard";
import { logEntry } from "../../core/messaging/logEntry";
import { templateOf } from "../../core/messaging/templates";
import { Refusal } from "../../core/refusal";
import { saveClient } from "../../data/edits/clients";
import { logMessages, removeMessages } from "../../data/edits/messages";
import { updateBusiness } from "../../data/edits/setup";
import { serverUrl } from "../../device/serverAddress";
import { copyText } from "../../device/system";
import { CHAT_FAILURE, openChat } from "../../device/whatsapp";
import { actionOf, currentSetup, useSetup, writeBook, writeUndoably } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { attempt } from "../runtime/errors";
import { preferences } from "../runtime/preferences";
import { ask } from "../runtime/sheets";
import { showToast } from "../runtime/toast";
import { recordMessage } from "./messageLog";

export { CAN_CHOOSE_WHATSAPP } from "../../device/whatsapp";

async function openOrCopy(phone, text, recorded) {
    if (await openChat(phone, text, recorded, preferences().whatsappScheme)) return true;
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

/**
 * Opens the chat with the draft's words, asking first only for a missing detail of the business or a missing phone.
 * Resolves to whether she went on to WhatsApp.
 */
export async function sendMessage(draft, business = currentSetup().business) {
    const { client } = draft;
    const salon = { business, templates: currentSetup().templates, serverUrl, now: Date.now() };
    const hole = holeIn(draft, salon);
    if (hole) throw new Refusal(hole);
    const detail = detailToAsk(draft, salon);
    if (detail) {
        const goOn = (details) => sendMessage(draft, { ...business, ...details });
        return ask(detail, { onSave: savingThen(actionOf(updateBusiness), goOn) });
    }
    if (!client.phone && !client.isPickedInChat) {
        const save = ({ phone }) => writeBook(saveClient, { id: client.id, phone });
        const goOn = (found) => sendMessage({ ...draft, client: { ...client, ...found } }, business);
        const onPickChat = draft.kind === "chat" ? undefined : () => goOn({ isPickedInChat: true });
        return ask("phone", { client, onSave: savingThen(save, goOn), onPickChat });
    }

    const text = composeMessage(draft, salon);
    const words = client.name ? `Você abriu a conversa de ${client.name}` : "Você abriu o WhatsApp";
    // Only opening the chat is no message.
    const recorded = text !== "" && recordMessage(words, draft, text, templateOf(draft, salon.templates));
    const isOpened = await openOrCopy(client.phone, text, recorded);
    const id = await recorded;
    if (id && !isOpened) await writeBook(removeMessages, [id]);
    return isOpened;
}

/** "Testar comigo": her own chat, and no stamp. */
export const sendToMyself = (text) => openOrCopy(currentSetup().business.whatsappPhone, text);

function skipWords([first, ...others]) {
    if (others.length > 0) return `Você pulou ${others.length + 1} mensagens`;
    return isNotice(first) ? `${first.client.name} já sabe` : `Você pulou ${first.client.name}`;
}

export const skipMessages = (drafts) =>
    writeUndoably(
        skipWords(drafts),
        logMessages,
        drafts.map((draft) => logEntry(draft, null, Date.now())),
    );

/** "Não enviei", and "Voltar para a lista" for a skip. */
export const takeBack = ({ ids, skipped }) =>
    writeUndoably(
        skipped ? "A mensagem voltou para a lista" : "Você marcou a mensagem como não enviada",
        removeMessages,
        ids,
    );

/** What `core/messaging/compose.js` needs for the words that `sendMessage` would send now. */
export function useSalon() {
    const { business, templates } = useSetup();
    return { business, templates, serverUrl, now: useSalonClock().now };
}
