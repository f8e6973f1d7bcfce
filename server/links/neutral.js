import { bookingLink, chatLinks } from "../../core/links.js";
import { hiddenUnless, pageFrom } from "../pages.js";

const render = pageFrom(new URL("neutral.html", import.meta.url));

export const salonLinks = (business) => ({
    name: business.name,
    chat: chatLinks(business.whatsappPhone, "").universal,
    booking: bookingLink("", business.bookingSlug),
});

/** A page that only says `heading`. */
export const noticePage = (heading, more) =>
    render({ name: "Hora Marcada", heading, hideChat: "absent", hideBooking: "absent", ...more });

/** One page for every mismatch, so that it tells nothing of the book. `business` may be unknown. */
export const neutralPage = (business) =>
    noticePage("Este link não vale mais, ou ainda não está ativo.", {
        details: "Para confirmar, mudar ou pagar um horário, fale na conversa do WhatsApp.",
        ...(business && {
            ...salonLinks(business),
            hideChat: "",
            hideBooking: hiddenUnless(business.bookingEnabled),
        }),
    });
