import { Linking } from "react-native";
import { chatLinks } from "../core/links";
import { reportFailure } from "./crashReports";

/**
 * Opens the chat, and resolves to whether WhatsApp took it. It first waits for `recorded`, because the
 * phone may close this app while WhatsApp is in front. `scheme` is that of the WhatsApp which she has chosen, if any.
 */
export async function openChat(phone, text, recorded, scheme) {
    const links = chatLinks(phone, text);
    // Any browser says yes to the https link, so the question is about WhatsApp's own scheme. A "no" is often
    // wrong (Expo Go, Android 11 and later), so only a rejected link means that WhatsApp is missing.
    const [isInstalled] = await Promise.all([
        Linking.canOpenURL("whatsapp://send").catch(() => false),
        recorded,
    ]);
    const openAny = () => Linking.openURL(isInstalled ? links.universal : links.app);
    try {
        await (scheme ? Linking.openURL(chatLinks(phone, text, scheme).app).catch(openAny) : openAny());
        return true;
    } catch {
        // The rejection quotes the whole link, phone and text included, so it goes nowhere.
        reportFailure(Object.assign(new Error(), { name: "ChatNotOpened" }));
        return false;
    }
}

export const CHAT_FAILURE = "WhatsApp não encontrado neste aparelho.";

export const CAN_CHOOSE_WHATSAPP = true;
