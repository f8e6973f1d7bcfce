import { bookingLink, chatLinks } from "../../core/links.js";
import { hiddenUnless, pageFrom } from "../pages.js";

const render = pageFrom(new URL("neutral.html", import.meta.url));

export const salonLinks = (business) => ({
    name: business.name,
    chat: chatLinks(business.whatsappPhone, "").universal,
    booking: bookingLink("", business.bookingSlug),
});

/** One page for every mismatch, so that it tells nothing of the book. `business` may be unknown. */
export const neutralPage = (business, heading = "Este link não vale mais, ou ainda não está ativo.") =>
    render({
        name: "Hora Marcada",
        ...(business && salonLinks(business)),
        heading,
        hideChat: hiddenUnless(business),
        hideBooking: hiddenUnless(business?.bookingEnabled),
    });
