// Small, valid pieces of a book, for tests to vary.
import { DEFAULT_TEMPLATES } from "../../core/messaging/templates.js";
import { addMinutes, instantAt, toMs } from "../../core/time.js";

export const ZONE = "America/Sao_Paulo";

/** "2027-05-14 14:00" in the salon's zone, as an ISO instant. */
export const at = (wallClock, zone = ZONE) => instantAt(zone, ...wallClock.split(" "));

export const clockAt = (wallClock, zone) => toMs(at(wallClock, zone));

export const aBusiness = (changes) => ({
    name: "Studio Bela",
    whatsappPhone: "+5511912345678",
    pixKeyType: "email",
    pixKey: "studio.bela@example.com",
    merchantName: "Studio Bela",
    merchantCity: "São Paulo",
    slotStepMin: 30,
    bookingEnabled: true,
    minNoticeHours: 2,
    maxDaysAhead: 30,
    timezone: ZONE,
    ...changes,
});

export const aSalon = (changes) => ({
    business: aBusiness(),
    templates: DEFAULT_TEMPLATES,
    now: clockAt("2027-05-13 18:00"),
    serverUrl: "http://localhost:3000",
    ...changes,
});

export const everyDay = (changes) =>
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: "09:00", end: "18:00", ...changes }));

export const anAppointment = (start, changes) => ({
    clientId: "ana",
    start,
    end: addMinutes(start, 60),
    serviceIds: ["manicure"],
    priceCents: 8000,
    status: "scheduled",
    paymentStatus: "unpaid",
    ...changes,
});

export function aVisit(id, wallClock, { client = { id: "ana", name: "Ana Souza" }, ...changes } = {}) {
    const appointment = anAppointment(at(wallClock), { clientId: client.id });
    return {
        id,
        ...appointment,
        client,
        serviceNames: ["Manicure"],
        messages: [],
        payments: [],
        heldCents: 0,
        fromCreditCents: 0,
        formerClients: [],
        ...changes,
    };
}

/** A record as it travels in `POST /sync`. */
export const wire = (type, id, data, changes) => ({
    type,
    id,
    updatedAt: 1000,
    rev: "a",
    deleted: false,
    data,
    ...changes,
});

/** The draft, with other words than its template's. */
export const saying = (draft, body) => ({ ...draft, template: { kind: draft.kind, body } });
