// The page behind {confirmar}. It names the salon, the services and the times, and never the client.
import { answerOf } from "../../core/answers.js";
import { dateWords, hourWords } from "../../core/dateWords.js";
import { bookingLink, chatLinks } from "../../core/links.js";
import { capitalize } from "../../core/text.js";
import { dateIn } from "../../core/time.js";
import { serviceWords } from "../../core/visits.js";
import { pageFrom } from "../pages.js";

const render = pageFrom(new URL("page.html", import.meta.url));

const HEADINGS = new Map([
    [null, "Posso confirmar o seu horário?"],
    [true, "Horário confirmado. Até lá!"],
    [false, "Tudo bem, vamos avisar que você não vai poder."],
]);

const hiddenUnless = (isShown) => (isShown ? "" : "absent");

const salonLinks = (business) => ({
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
        details: "Para confirmar ou mudar o seu horário, responda na conversa do WhatsApp.",
        hideForm: "absent",
        hideChat: hiddenUnless(business),
        hideBooking: "absent",
    });

export function answerPage(business, visits) {
    const zone = business.timezone;
    const answers = new Set(visits.map(answerOf));
    const answer = answers.size === 1 ? [...answers][0] : null;
    const lineOf = (visit) =>
        [
            `${capitalize(dateWords(dateIn(zone, visit.start)))}, às ${hourWords(zone, visit.start)}`,
            serviceWords(visit),
        ]
            .filter(Boolean)
            .join(" · ");
    return render({
        ...salonLinks(business),
        heading: HEADINGS.get(answer),
        details: visits.map(lineOf).join("\n"),
        hideYes: hiddenUnless(answer !== true),
        hideNo: hiddenUnless(answer !== false),
        hideChat: hiddenUnless(answer === false),
        hideBooking: hiddenUnless(answer === false && business.bookingEnabled),
    });
}
