import { chatLinks } from "../core/links";

/** A browser allows a new tab only inside the tap, so nothing is awaited first. */
export async function openChat(phone, text) {
    // Installed on an iPhone, a new tab would stay behind as a blank window. WhatsApp's own scheme needs none.
    if (navigator.standalone) {
        window.location.assign(chatLinks(phone, text).app);
        return true;
    }
    const tab = window.open(chatLinks(phone, text).browser, "_blank");
    if (tab) tab.opener = null;
    return Boolean(tab);
}

export const CHAT_FAILURE = "O navegador bloqueou a abertura do WhatsApp.";

export const CAN_CHOOSE_WHATSAPP = false;
