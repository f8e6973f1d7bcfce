import { withoutHalfEmoji } from "./text.js";

/** The three addresses of one WhatsApp chat with `text` already written. */
export function chatLinks(phone, text) {
    const digits = phone.replace(/\D/g, "");
    const encoded = encodeURIComponent(withoutHalfEmoji(text));
    return {
        universal: `https://wa.me/${digits}?text=${encoded}`,
        app: `whatsapp://send?phone=${digits}&text=${encoded}`,
        // Where wa.me redirects to. That redirect is reported to damage emoji, so browsers go there directly.
        browser: `https://api.whatsapp.com/send?phone=${digits}&text=${encoded}`,
    };
}

/** The payment page for a PIX code; empty until the server has an https address that a client can open. */
export const paymentLink = (serverUrl, code) =>
    serverUrl.startsWith("https://") ? `${serverUrl}/pix#${encodeURIComponent(code)}` : "";

export const bookingLink = (serverUrl, slug) => `${serverUrl}/agendar/${slug}`;

const LOCAL_HOST =
    /^(?:[^.]+|.+\.(?:local|localhost|lan|internal)|(?:127|10|0|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+)+)$/;

/** Whether only this computer or this Wi-Fi can reach the address. */
export const isLocalAddress = (serverUrl) => LOCAL_HOST.test(new URL(serverUrl).hostname);
