import { durationWords } from "../../core/duration.js";
import { chatLinks } from "../../core/links.js";
import { range } from "../../core/lists.js";
import { workingPeriods } from "../../core/slots.js";
import { pageFrom } from "../pages.js";
import { accountBySlug, CLOSED, freeDays, readSalon } from "./offer.js";

const render = pageFrom(new URL("page.html", import.meta.url));

/** The page comes with its offer, and with the free times when there is only one service to choose. */
export async function bookingPage(db, end) {
    // A chat or a bio may have stuck a full stop or an emoji to the link.
    const [slug] = end.match(/^[a-z0-9-]*/i);
    const { id } = await accountBySlug(db, slug);
    const salon = await readSalon(db, id);
    const { services } = salon;
    const { name, timezone, whatsappPhone } = salon.business;
    const chat = chatLinks(whatsappPhone, "").universal;
    if (services.length === 0) return { status: 200, html: render({ name, notice: CLOSED, chat }) };
    const days = services.length === 1 ? await freeDays(db, salon, services[0]) : undefined;
    const choices = services.map((service) => ({
        id: service.id,
        name: service.name,
        duration: durationWords(service.durationMin),
        priceCents: service.priceCents,
    }));
    const weekdays = range(7).filter((weekday) => workingPeriods(salon.hours, weekday).length > 0);
    return {
        status: 200,
        html: render({
            name,
            hideChat: "absent",
            offer: JSON.stringify({ slug, timezone, chat, weekdays, services: choices, days }),
        }),
    };
}
