import { randomUUID } from "node:crypto";
import { dateWords, hourWords } from "../../core/dateWords.js";
import { bookingRequestForm } from "../../core/forms/booking.js";
import { chatLinks } from "../../core/links.js";
import { formatMoney } from "../../core/money.js";
import { areaCodeOf, formatPhone } from "../../core/phone.js";
import { Refusal } from "../../core/refusal.js";
import { termsWords } from "../../core/requests.js";
import { addMinutes, dateIn, DAY, toIso } from "../../core/time.js";
import { withAccountLock } from "../accounts/accounts.js";
import { parseInput } from "../errors.js";
import { fieldOf } from "../sync/fields.js";
import { findRecords, fromRow, ownRecords, serverVersion, storeRecords } from "../sync/records.js";
import { countAttempt } from "../throttle.js";
import { CLOSED, freeDays, readSalon, serviceOf } from "./offer.js";

function countRequest(trx, business, phone, address) {
    const day = `request ${business.id} ${dateIn(business.timezone, Date.now())}`;
    return countAttempt(trx, {
        subject: business.id,
        windowMs: DAY,
        limits: [
            {
                key: `${day} ${phone}`,
                max: 5,
                message: "Este telefone já fez 5 pedidos hoje. Tente de novo amanhã.",
            },
            {
                key: `${day} ${address}`,
                max: 20,
                message: "Muitos pedidos vieram desta conexão hoje. Tente de novo amanhã.",
            },
        ],
    });
}

/** The request still ahead, pending or accepted, that an earlier send of the same form made. */
async function earlierRequest(trx, ownerId, formId) {
    const row = await ownRecords(trx, ownerId)
        .selectAll()
        .where("type", "=", "bookingRequest")
        .where("busy_until", ">", Date.now())
        .where(fieldOf(trx, "formId"), "=", formId)
        .limit(1)
        .executeTakeFirst();
    return row && fromRow(row).data;
}

/** There is no push, so the visitor's own message is what makes the owner's phone ring. */
function chatAbout({ clientName, serviceId, start }, { whatsappPhone, timezone }, services) {
    const service = services.find(({ id }) => id === serviceId)?.name ?? "um horário";
    const when = `${dateWords(dateIn(timezone, start))}, às ${hourWords(timezone, start)}`;
    return chatLinks(
        whatsappPhone,
        `Oi! Aqui é ${clientName}. Pedi ${service} pelo seu link, para ${when}. Pode confirmar?`,
    ).universal;
}

/** The address is told only here, to someone who has asked for a time. */
const receiptOf = ({ business, services }, request, stored = request) => ({
    id: request.id,
    status: request.status,
    start: request.start,
    serviceId: request.serviceId,
    name: request.clientName,
    phone: formatPhone(request.clientPhone),
    terms: stored.end && Number.isInteger(stored.priceCents) ? termsWords(stored) : null,
    address: business.address || null,
    chat: chatAbout(request, business, services),
});

/**
 * Stores a visitor's request if its start is on offer right now. A refusal rolls back, so it isn't counted.
 * A correction deletes the earlier request and doesn't edit it, so the owner never accepts what she hasn't seen.
 */
export const requestBooking = (db, ownerId, body, address) =>
    withAccountLock(db, ownerId, async (trx, account) => {
        const salon = await readSalon(trx, ownerId);
        const { business } = salon;
        const form = parseInput(bookingRequestForm(areaCodeOf(business.whatsappPhone)), body);
        const { id = randomUUID(), formId, name, phone, serviceId, start } = form;
        const asked = { id, status: "pending", serviceId, start, clientName: name, clientPhone: phone };
        const [repeated] = (await findRecords(trx, ownerId, [{ type: "bookingRequest", id }])).values();
        if (repeated) return receiptOf(salon, asked, repeated.data);
        const earlier = formId && (await earlierRequest(trx, ownerId, formId));
        if (earlier?.status === "accepted") return receiptOf(salon, earlier);

        if (!business.bookingEnabled) throw new Refusal(`${CLOSED}.`, { status: 409 });
        const service = serviceOf(salon, serviceId);
        if ((form.priceCents ?? service.priceCents) !== service.priceCents)
            throw new Refusal(
                `O preço de ${service.name} mudou para ${formatMoney(service.priceCents)}. Se estiver tudo bem, peça de novo.`,
                { field: "priceCents", status: 409 },
            );
        await countRequest(trx, business, phone, address);
        if (earlier) await storeRecords(trx, account, [serverVersion("bookingRequest", earlier.id)]);
        const [{ slots }] = await freeDays(trx, salon, service, dateIn(business.timezone, start));
        if (!slots.includes(start)) {
            throw new Refusal("Esse horário não está mais livre. Escolha outro.", {
                field: "start",
                status: 409,
            });
        }
        const data = {
            ...asked,
            ...(formId && { formId }),
            businessId: ownerId,
            end: addMinutes(start, service.durationMin),
            priceCents: service.priceCents,
            rejectReason: null,
            createdAt: toIso(Date.now()),
            decidedAt: null,
            appointmentId: null,
        };
        await storeRecords(trx, account, [serverVersion("bookingRequest", id, data)]);
        return receiptOf(salon, data);
    });
