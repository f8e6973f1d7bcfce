import { withoutHalfEmoji } from "./text.js";

/** The schemes that open one WhatsApp where both are installed. They are undocumented, so neither is the default. */
export const WHATSAPP_APPS = { "whatsapp-consumer": "WhatsApp", "whatsapp-smb": "WhatsApp Business" };

/** The three addresses of a WhatsApp chat with `text` already written. Without a `phone`, WhatsApp asks which chat. */
export function chatLinks(phone, text, scheme = "whatsapp") {
    const digits = phone?.replace(/\D/g, "") ?? "";
    const words = text && `text=${encodeURIComponent(withoutHalfEmoji(text))}`;
    const query = [digits && `phone=${digits}`, words].filter(Boolean).join("&");
    return {
        universal: `https://wa.me/${digits}${words && `?${words}`}`,
        app: `${scheme}://send?${query}`,
        // Where wa.me redirects to. That redirect is reported to damage emoji, so browsers go there directly.
        browser: `https://api.whatsapp.com/send?${query}`,
    };
}

const isSecure = (serverUrl) => serverUrl.startsWith("https://");

export const paymentLink = (serverUrl, slug, token) => `${serverUrl}/p/${slug}/${token}`;

export const bookingLink = (serverUrl, slug) => `${serverUrl}/agendar/${slug}`;

export const answerLink = (serverUrl, slug, token) => `${serverUrl}/c/${slug}/${token}`;

const LOCAL_HOST =
    /^(?:[^.]+|.+\.(?:local|localhost|lan|internal)|(?:127|10|0|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+)+)$/;

/** Whether only this computer or this Wi-Fi can reach the address. */
export const isLocalAddress = (serverUrl) => LOCAL_HOST.test(new URL(serverUrl).hostname);

/** The page is made from the key that the server has, so the link waits until that is this phone's. */
export function whyNoPaymentLink(serverUrl, business) {
    if (!isSecure(serverUrl)) return "o servidor ainda não tem um endereço https";
    return business.isUnsent
        ? "os dados do seu negócio ainda não chegaram ao servidor"
        : whyUnreachable(serverUrl, business);
}

/** Why a client couldn't open one of the salon's pages, or null. */
export function whyUnreachable(serverUrl, { bookingSlug, linkSecret }) {
    if (!isSecure(serverUrl) && isLocalAddress(serverUrl)) return "o servidor ainda não está na internet";
    return bookingSlug && linkSecret ? null : "este aparelho ainda não se conectou";
}

export const whyNoBookingLink = (serverUrl, business) =>
    whyUnreachable(serverUrl, business) ??
    (business.bookingEnabled ? null : "o seu link de agendamento está desligado");
