import { randomUUID } from "node:crypto";
import { bookingRequestForm } from "../../core/forms/booking.js";
import { areaCodeOf, formatPhone } from "../../core/phone.js";
import { Refusal } from "../../core/refusal.js";
import { addMinutes, dateIn, DAY, toIso } from "../../core/time.js";
import { withAccountLock } from "../accounts/accounts.js";
import { parseInput } from "../errors.js";
import { findRecords, storeRecords } from "../sync/records.js";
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

/** Stores a visitor's request if its start is on offer right now. A refusal rolls back, so it isn't counted. */
export const requestBooking = (db, ownerId, body, address) =>
    withAccountLock(db, ownerId, async (trx, account) => {
        const salon = await readSalon(trx, ownerId);
        const { business } = salon;
        const form = parseInput(bookingRequestForm(areaCodeOf(business.whatsappPhone)), body);
        const { id = randomUUID(), name, phone, serviceId, start } = form;
        const receipt = { id, status: "pending", start, phone: formatPhone(phone) };
        const key = { type: "bookingRequest", id };
        if ((await findRecords(trx, ownerId, [key])).size > 0) return receipt;

        if (!business.bookingEnabled) throw new Refusal(`${CLOSED}.`, { status: 409 });
        const service = serviceOf(salon, serviceId);
        await countRequest(trx, business, phone, address);
        const [{ slots }] = await freeDays(trx, salon, service, dateIn(business.timezone, start));
        if (!slots.includes(start)) {
            throw new Refusal("Esse horário não está mais livre. Escolha outro.", {
                field: "start",
                status: 409,
            });
        }
        const data = {
            id,
            businessId: ownerId,
            serviceId,
            start,
            end: addMinutes(start, service.durationMin),
            priceCents: service.priceCents,
            clientName: name,
            clientPhone: phone,
            status: "pending",
            rejectReason: null,
            createdAt: toIso(Date.now()),
            decidedAt: null,
            appointmentId: null,
        };
        await storeRecords(trx, account, [
            { ...key, updatedAt: Date.now(), rev: randomUUID(), deleted: false, data },
        ]);
        return receipt;
    });
