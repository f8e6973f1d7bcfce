// From a draft to its words. `salon` is `{ business, templates, serverUrl, now }`.
import { addDays } from "../calendar.js";
import { whyNoBookingLink, whyNoPaymentLink, whyUnreachable } from "../links.js";
import { instantAt } from "../time.js";
import { aboutVisits } from "./drafts.js";
import { shortNameOf } from "./greeting.js";
import { kindOf } from "./kinds.js";
import { PLACEHOLDERS, splitPlaceholders, usesPlaceholder } from "./placeholders.js";
import { fillTemplate, saysSomething } from "./template.js";
import { templateOf } from "./templates.js";
import { valuesFor } from "./values.js";

const HAS = { pixKey: (business) => business.pixKey, address: (business) => business.address };

const WHY_LEFT_OUT = { answer: whyUnreachable, link: whyNoBookingLink, pixlink: whyNoPaymentLink };

const FOLDED = { pixcode: "[código Pix]", pixlink: "[link do Pix]" };

const fieldsIn = (body) => splitPlaceholders(body).filter(({ written }) => written);

const isUnasked = (name, business) => PLACEHOLDERS[name].asks && !HAS[PLACEHOLDERS[name].asks](business);

const bodyOf = (draft, { templates }) => (draft.isBareCode ? "{pixcode}" : templateOf(draft, templates).body);

/** On someone else's phone, a message about a visit says whose it is. A charge's code stays last. */
function sayingWhose(text, { client, visits, isBareCode }, body) {
    if (!client.phoneOwner || visits.length === 0 || isBareCode || usesPlaceholder(body, "service"))
        return text;
    const lines = text.split("\n");
    lines.splice(
        usesPlaceholder(body, "pixcode") ? Math.min(1, lines.length - 1) : lines.length,
        0,
        `(Horário de ${shortNameOf(client)})`,
    );
    return lines.join("\n");
}

/** The words of a draft, for the chat and for every preview alike. `isFolded` shortens a charge's code and link. */
export function composeMessage(draft, salon, { isFolded } = {}) {
    const body = bodyOf(draft, salon);
    const shown = ([name, value]) => {
        if (isUnasked(name, salon.business)) return [name, PLACEHOLDERS[name].standIn];
        return [name, (isFolded && value && FOLDED[name]) || value];
    };
    const values = Object.fromEntries(Object.entries(valuesFor(draft, salon, body)).map(shown));
    return sayingWhose(fillTemplate(body, values), draft, body);
}

/** Why a draft would go out with a hole in it, or null. */
export function holeIn(draft, salon) {
    const body = bodyOf(draft, salon);
    const values = valuesFor(draft, salon, body);
    const unknown = fieldsIn(body).find(({ name }) => !Object.hasOwn(values, name));
    if (unknown) {
        return `O modelo usa ${unknown.written}, que esta versão não sabe preencher. Atualize o aplicativo ou edite o modelo.`;
    }
    const isHole = (name) =>
        values[name] === "" &&
        PLACEHOLDERS[name].lack &&
        !(PLACEHOLDERS[name].takesLine && saysSomething(fillTemplate(body, values)));
    return PLACEHOLDERS[Object.keys(values).find(isHole)]?.lack ?? null;
}

/** The sheet that must first ask her for a detail of the business, if any. */
export const detailToAsk = (draft, salon) =>
    PLACEHOLDERS[
        fieldsIn(bodyOf(draft, salon)).find(({ name }) => name && isUnasked(name, salon.business))?.name
    ]?.asks;

/** For the editor: why each link that `body` uses won't be sent. */
export const linksLeftOut = (body, { serverUrl, business }) =>
    Object.entries(WHY_LEFT_OUT)
        .filter(([name, why]) => usesPlaceholder(body, name) && why(serverUrl, business))
        .map(([name, why]) => `${PLACEHOLDERS[name].tag} fica de fora, porque ${why(serverUrl, business)}.`);

/** What a template's preview is filled from: a real visit, with the others of its day, where the book has one. */
export function previewDraft(template, { visit: realVisit, sameDay = [] }, clock) {
    const start = instantAt(clock.zone, addDays(clock.today, 1), "14:00");
    const made = {
        id: "exemplo",
        client: { name: "Maria" },
        start,
        status: "scheduled",
        serviceNames: ["Manicure"],
        priceCents: 4000,
        heldCents: 0,
        messages: [],
    };
    const visit = realVisit ?? made;
    return {
        ...aboutVisits(template.kind, [visit], []),
        ...kindOf(template).example?.({ visit, sameDay, clock }),
        client: {
            ...visit.client,
            // So that the link in a test can't answer for a real client.
            id: made.id,
            next: visit.client.next ?? { start },
        },
        template,
    };
}
