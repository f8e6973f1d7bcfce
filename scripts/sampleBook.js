// A believable salon of any size, for the demo and the benchmark. Everyone in it is invented.
import { addDays, partsOf } from "../core/calendar.js";
import { SYNC_LIMITS } from "../core/limits.js";
import { range } from "../core/lists.js";
import { composeMessage } from "../core/messaging/compose.js";
import { reminderDraft, thanksDraft } from "../core/messaging/drafts.js";
import { logEntry } from "../core/messaging/logEntry.js";
import { DEFAULT_TEMPLATES } from "../core/messaging/templates.js";
import { addMinutes, dateIn, DAY, instantAt, toIso, toMs } from "../core/time.js";
import { holdsTime, visitTotals } from "../core/visits.js";
import { seededRandom } from "./random.js";
import { sampleSeries } from "./sampleSeries.js";

const FIRST_NAMES =
    "Ana Paula,Beatriz,Camila,Débora,Elaine,Fernanda,Gabriela,Helena,Isabela,Jéssica,Kátia,Larissa,Márcia,Natália,Patrícia,Renata,Simone,Tatiane,Vanessa,Dona Cida,Maria Clara,João Pedro".split(
        ",",
    );
const SURNAMES =
    "Almeida Araújo Barbosa Cardoso Conceição Ferreira Gonçalves Lima Moreira Nogueira Oliveira Ribeiro Santos Souza Teixeira".split(
        " ",
    );
const SERVICES = [
    ["Manicure", 45, 3500],
    ["Pedicure", 45, 4000],
    ["Escova", 60, 6000],
    ["Corte", 60, 8000],
    ["Sobrancelha", 30, 3500],
].map(([name, durationMin, priceCents], index) => ({
    id: `service-${index}`,
    name,
    durationMin,
    priceCents,
}));
const PRODUCTS = [
    ["Acetona", "frascos", 900],
    ["Algodão", "pacotes", 600],
    ["Esmalte nude", "un", 1200],
    ["Lixa", "un", 150],
    ["Shampoo", "l", 4500],
];
const MONTHLY_EXPENSES = {
    5: ["Aluguel", 120000],
    10: ["Energia", 21000],
    12: ["Água", 7000],
    15: ["Internet", 9900],
};
const STARTS = ["09:00", "10:00", "11:00", "13:00", "14:00", "15:00", "16:00", "17:00", "18:00"];
const DAYS_BOOKED_AHEAD = 10;
const LAPSED_DAYS_AGO = [46, 175];
const AFTER_HOURS = ["19:00", "20:00", "21:00", "22:00", "08:00", "07:00", "06:00", "05:00"];

const BUSINESS = {
    name: "Studio Bela",
    whatsappPhone: "+5511900000000",
    pixKeyType: "email",
    pixKey: "studio.bela@example.com",
    merchantName: "Studio Bela",
    merchantCity: "São Paulo",
    slotStepMin: 30,
    timezone: "America/Sao_Paulo",
};
const ZONE = BUSINESS.timezone;

/** Numbers that start with 900, so that the demo is unlikely to open a real person's chat. */
export const samplePhone = (index) => `+5511900${String(index + 1).padStart(6, "0")}`;

export const sampleName = (random) => `${random.pick(FIRST_NAMES)} ${random.pick(SURNAMES)}`;

function sampleClient(random, index, today) {
    const { day, month } = partsOf(addDays(today, index < 2 ? index * 3 : random.between(1, 364)));
    const birthday = (index < 2 || random.chance(60)) && { birthDay: day, birthMonth: month };
    return {
        id: `client-${index}`,
        name: sampleName(random),
        phone: samplePhone(index),
        source: "manual",
        ...birthday,
    };
}

// How a visit ends. `pays` has a `[share of the price, days ahead of the visit]` for each of its payments.
const DEPOSIT = [0.4, 2];
const OWING = { status: "completed", pays: [] };
const PART_PAID = { status: "completed", pays: [[0.5, 0]] };

/** Now and then she pays more, which leaves her with credit. */
function paid(random) {
    if (random.chance(2)) return { status: "completed", pays: [[1.2, 0]] };
    return { status: "completed", pays: random.chance(10) ? [DEPOSIT, [0.6, 0]] : [[1, 0]] };
}

const owing = (random) => (random.chance(30) ? PART_PAID : OWING);

function outcome(random, start, daysAgo) {
    if (toMs(start) > Date.now())
        return { status: "scheduled", pays: random.chance(15) ? [[0.4, 1 - daysAgo]] : [] };
    if (random.chance(8))
        return { status: random.pick(["cancelled", "no_show"]), pays: random.chance(30) ? [DEPOSIT] : [] };
    return daysAgo < 5 && random.chance(10) ? owing(random) : paid(random);
}

const paymentsFor = (random, visit, pays) =>
    pays.map(([share, daysAhead], index) => ({
        id: `payment-${index}-${visit.id}`,
        clientId: visit.clientId,
        appointmentId: visit.id,
        cents: Math.round(share * visit.priceCents),
        method: random.pick(["pix", "pix", "card", "cash"]),
        paidAt: toIso(toMs(visit.start) - daysAhead * DAY),
        ...(!holdsTime(visit) && { isKept: true }),
    }));

function* visitWithMessages(random, { id, start, daysAgo, client, ending }) {
    const service = random.pick(SERVICES);
    const { priceCents, durationMin } = visitTotals([service.id], SERVICES);
    const { status, pays } = ending ?? outcome(random, start, daysAgo);
    const appointment = {
        id,
        clientId: client.id,
        start,
        end: addMinutes(start, durationMin),
        serviceIds: [service.id],
        priceCents,
        status,
    };
    yield ["appointment", appointment];
    for (const payment of paymentsFor(random, appointment, pays)) yield ["payment", payment];

    const visit = { ...appointment, client, serviceNames: [service.name], messages: [] };
    const drafts = [
        daysAgo >= 0 && [reminderDraft([visit], { zone: ZONE, now: start }), toMs(start) - DAY],
        daysAgo > 0 &&
            visit.status === "completed" &&
            random.chance(daysAgo > 1 ? 50 : 80) && [thanksDraft([visit]), toMs(visit.end)],
    ];
    for (const [draft, sentAt] of drafts.filter(Boolean)) {
        const text = composeMessage(draft, {
            business: BUSINESS,
            templates: DEFAULT_TEMPLATES,
            serverUrl: "http://localhost",
            now: sentAt,
        });
        yield ["messageLog", { id: `${draft.kind}-${id}`, ...logEntry(draft, text, sentAt) }];
    }
}

function* costsOfDay(random, date, daysAgo) {
    const [category, amountCents] =
        MONTHLY_EXPENSES[partsOf(date).day] ??
        (random.chance(15) ? ["Materiais", random.between(30, 250) * 100] : []);
    if (category) yield ["expense", { id: `expense-${date}`, date, category, amountCents }];
    for (const [delta, reason, time] of [
        [1, "purchase", "08:00"],
        [-1, "use", "08:30"],
    ]) {
        const productId = `product-${daysAgo % PRODUCTS.length}`;
        yield [
            "stockMovement",
            { id: `${reason}-${daysAgo}`, productId, delta, reason, createdAt: instantAt(ZONE, date, time) },
        ];
    }
}

function* setup(ownerId, today) {
    yield ["business", { ...BUSINESS, id: ownerId }];
    for (const weekday of range(7)) {
        yield [
            "workingHours",
            {
                id: `hours-${weekday}`,
                weekday,
                start: "09:00",
                end: "19:00",
                breakStart: "12:00",
                breakEnd: "13:00",
            },
        ];
    }
    for (const service of SERVICES) yield ["service", service];
    for (const [index, [name, unit, unitCostCents]] of PRODUCTS.entries()) {
        const id = `product-${index}`;
        yield ["product", { id, name, unit, unitCostCents, minQuantity: 2 }];
        yield [
            "stockMovement",
            { id, productId: id, delta: 2 + index * 3, reason: "adjust", createdAt: toIso(0) },
        ];
    }
    const start = instantAt(ZONE, addDays(today, DAYS_BOOKED_AHEAD + 1), "10:00");
    const asked = {
        serviceId: SERVICES[0].id,
        start,
        end: addMinutes(start, SERVICES[0].durationMin),
        createdAt: toIso(Date.now()),
    };
    yield [
        "bookingRequest",
        {
            id: `request-${today}`,
            ...asked,
            clientName: "Luana Prado",
            clientPhone: samplePhone(999_000),
            status: "pending",
        },
    ];
}

/** One visit for each client, 46 to 175 days ago. Her working hours have no room for so many. */
function* visitsLongAgo(random, today, clients, isOwing) {
    const [nearest, furthest] = LAPSED_DAYS_AGO;
    const days = furthest - nearest + 1;
    for (const [index, client] of clients.entries()) {
        const daysAgo = nearest + (index % days);
        const time = AFTER_HOURS[Math.floor(index / days) % AFTER_HOURS.length];
        const start = instantAt(ZONE, addDays(today, -daysAgo), time);
        const ending = isOwing(index) ? owing(random) : paid(random);
        yield* visitWithMessages(random, { id: `old-visit-${index}`, start, daysAgo, client, ending });
    }
}

/**
 * Yields `[type, data]`. Days run backwards from ten days ahead, so a larger book has a longer past.
 * Besides its `appointments`, `debts` of the clients owe for an old visit and `lapsed` others haven't been back since one.
 * `series` of them have a weekly time, after the days that are booked.
 */
export function* sampleBook({
    ownerId,
    seed,
    clients: clientCount,
    appointments,
    debts = 0,
    lapsed = 0,
    series = 0,
}) {
    const today = dateIn(ZONE, Date.now());
    const [people, diary, chooser] = range(3).map((stream) => seededRandom(seed * 3 + stream));
    const clients = range(clientCount).map((index) => sampleClient(people, index, today));
    yield* setup(ownerId, today);
    for (const client of clients) yield ["client", client];
    const regulars = clients.slice(0, clientCount - debts - lapsed);
    yield* visitsLongAgo(people, today, clients.slice(regulars.length), (index) => index < debts);
    yield* sampleSeries({
        count: series,
        clients: regulars,
        service: SERVICES[0],
        firstDate: addDays(today, DAYS_BOOKED_AHEAD + 1),
        zone: ZONE,
    });
    for (let daysAgo = -DAYS_BOOKED_AHEAD, made = 0; made < appointments; daysAgo++) {
        const date = addDays(today, -daysAgo);
        for (const time of STARTS.filter(() => diary.chance(daysAgo < -1 ? 40 : 75))) {
            yield* visitWithMessages(diary, {
                id: `visit-${made++}`,
                start: instantAt(ZONE, date, time),
                daysAgo,
                client: chooser.pick(daysAgo > LAPSED_DAYS_AGO[1] ? clients : regulars),
            });
        }
        if (daysAgo > 0) yield* costsOfDay(diary, date, daysAgo);
    }
}

/** Sends `[type, data]` pairs through `POST /sync`, and returns how many there were. */
export async function uploadRecords(api, pairs) {
    const updatedAt = Date.now();
    const records = Array.from(pairs, ([type, data]) => ({
        type,
        id: data.id,
        updatedAt,
        rev: "sample",
        deleted: false,
        data,
    }));
    for (let from = 0, cursor = 0; from < records.length; from += SYNC_LIMITS.recordsUp) {
        const { latest, refused } = await api.sync({
            cursor,
            records: records.slice(from, from + SYNC_LIMITS.recordsUp),
        });
        if (refused.length > 0) throw new Error(`The server refused a sample record: ${refused[0].reason}`);
        cursor = latest;
    }
    return records.length;
}
