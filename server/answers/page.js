// The page behind {confirmar}. It names the salon, the services and the times, and never the client.
import { answerOf } from "../../core/answers.js";
import { dateWords, hourWords } from "../../core/dateWords.js";
import { capitalize } from "../../core/text.js";
import { dateIn } from "../../core/time.js";
import { serviceWords } from "../../core/visits.js";
import { salonLinks } from "../links/neutral.js";
import { hiddenUnless, pageFrom } from "../pages.js";

const render = pageFrom(new URL("page.html", import.meta.url));

const HEADINGS = new Map([
    [null, "Posso confirmar o seu horário?"],
    [true, "Horário confirmado. Até lá!"],
    [false, "Tudo bem, vamos avisar que você não vai poder."],
]);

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
        shown: visits.map(({ start }) => start).join(" "),
        hideYes: hiddenUnless(answer !== true),
        hideNo: hiddenUnless(answer !== false),
        hideChat: hiddenUnless(answer === false),
        hideBooking: hiddenUnless(answer === false && business.bookingEnabled),
    });
}
