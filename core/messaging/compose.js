import { addDays } from "../calendar.js";
import { dateWords, hourWords } from "../dateWords.js";
import { paymentLink } from "../links.js";
import { formatMoney } from "../money.js";
import { balanceOf, totalPrice } from "../payments.js";
import { buildPixCode } from "../pixCode.js";
import { joinList } from "../text.js";
import { dateIn, instantAt } from "../time.js";
import { serviceWords } from "../visits.js";
import { dayReminderDraft } from "./drafts.js";
import { greetingOf } from "./greeting.js";
import { MESSAGE_KINDS } from "./kinds.js";
import { splitPlaceholders, usesPlaceholder } from "./placeholders.js";
import { fillTemplate } from "./template.js";

/** The txid comes from the visit, because WhatsApp would read the default "***" as bold marks. */
export const pixCodeFor = (draft, business) =>
    buildPixCode({
        key: business.pixKey,
        name: business.merchantName || business.name,
        city: business.merchantCity || "Brasil",
        amountCents: draft.amountCents,
        txid: `HM${draft.visits[0].id}`,
    });

function pixValues(draft, { business, serverUrl }, body) {
    if (!business.pixKey) return { pixcode: "(seu código Pix)", pixlink: "" };
    const pixcode = pixCodeFor(draft, business);
    const link = paymentLink(serverUrl, pixcode);
    return { pixcode, pixlink: link || (usesPlaceholder(body, "pixcode") ? "" : pixcode) };
}

/** Why a draft would go out with a hole in it, or null. */
export function holeIn({ kind, isBareCode }, { templates }) {
    const isUnknown = ({ written, name }) => written && !MESSAGE_KINDS[kind].placeholders.includes(name);
    const field = !isBareCode && splitPlaceholders(templates[kind]).find(isUnknown);
    return field
        ? `O modelo usa ${field.written}, que esta versão não sabe preencher. Atualize o aplicativo ou edite o modelo.`
        : null;
}

/**
 * The words of a draft, for the chat and for every preview alike.
 * `salon` is `{ business, templates, serverUrl }`; `body` stands in for the saved template in the editor.
 */
export function composeMessage(draft, salon, body = salon.templates[draft.kind]) {
    const { business } = salon;
    if (draft.isBareCode) return pixCodeFor(draft, business);
    const starts = draft.visits.map((visit) => visit.start);
    return fillTemplate(body, {
        client: greetingOf(draft.client),
        date: joinList(starts.map((start) => dateWords(dateIn(business.timezone, start)))),
        time: joinList(starts.map((start) => hourWords(business.timezone, start))),
        service: serviceWords(...draft.visits),
        price: formatMoney(draft.amountCents ?? totalPrice(draft.visits)),
        business: business.name,
        reason: draft.reason,
        ...(draft.kind === "pix" && pixValues(draft, salon, body)),
    });
}

/** What the editor's preview is filled from: a real visit, with the others of its day, where the book has one. */
export function previewDraft(kind, { visit: realVisit, sameDay = [] } = {}, clock) {
    const visit = realVisit ?? {
        id: "exemplo",
        client: { name: "Maria" },
        start: instantAt(clock.zone, addDays(clock.today, 1), "14:00"),
        serviceNames: ["Manicure"],
        priceCents: 4000,
        messages: [],
    };
    if (kind === "reminder") return dayReminderDraft(visit, sameDay, clock);
    const reason = kind === "booking_reject" ? "Esse horário acabou de ser ocupado." : null;
    const amountCents = (kind === "pix" && balanceOf(visit)) || visit.priceCents;
    return { kind, client: visit.client, visits: [visit], amountCents, reason };
}
