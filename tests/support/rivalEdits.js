// For every record type, how to make one and a fresh value for each of its parts. `n` is never the same twice.
import { addMinutes } from "../../core/time.js";

const instantOf = (n) => addMinutes("2030-01-01T12:00:00.000Z", n * 60);
const named = (field) => (n) => ({ [field]: `${field} ${n}` });
const counted = (field) => (n) => ({ [field]: n });
const phoneOf = (n) => `+55219876${String(n).padStart(5, "0")}`;

export const PARTS = {
    business: [
        named("name"),
        (n) => ({ whatsappPhone: phoneOf(n) }),
        (n) => ({ pixKeyType: n % 2 ? "email" : "random", pixKey: `key ${n}` }),
        (n) => ({ maxDaysAhead: 1 + (n % 90) }),
    ],
    workingHours: [
        (n) => ({ weekday: 1, start: `0${n % 9}:00`, end: `${10 + (n % 13)}:00`, closed: n % 2 === 0 }),
    ],
    client: [
        named("name"),
        named("greeting"),
        (n) => ({ phone: phoneOf(n) }),
        (n) => ({ birthDay: 1 + (n % 28), birthMonth: 1 + (n % 12) }),
    ],
    service: [named("name"), counted("priceCents"), (n) => ({ durationMin: 5 + (n % 400) })],
    appointment: [
        named("clientId"),
        (n) => ({ start: instantOf(n), end: instantOf(n + 1) }),
        (n) => ({ serviceIds: [`service ${n}`] }),
        (n) => ({ status: ["scheduled", "completed", "no_show", "cancelled"][n % 4] }),
        counted("priceCents"),
    ],
    payment: [named("clientId"), (n) => ({ isKept: n % 2 === 0 }), (n) => ({ isChecked: n % 2 === 0 })],
    visitAnswer: [
        (n) => ({
            appointmentId: "a",
            clientId: "c",
            start: instantOf(n),
            isComing: n % 2 === 0,
            answeredAt: instantOf(n),
        }),
    ],
    timeBlock: [named("label"), (n) => ({ start: instantOf(n), end: instantOf(n + 1) })],
    bookingRequest: [
        (n) => ({
            status: "rejected",
            rejectReason: `reason ${n}`,
            decidedAt: instantOf(n),
            appointmentId: null,
        }),
    ],
    messageTemplate: [named("body"), named("kind")],
    messageLog: [named("clientId"), named("text")],
    expense: [named("category"), named("description"), counted("amountCents")],
    product: [named("name"), named("unit"), counted("minQuantity"), counted("unitCostCents")],
    stockMovement: [counted("delta"), named("productId")],
    messageList: [named("name"), (n) => ({ endedAt: instantOf(n) })],
    timeWish: [named("clientId"), named("serviceId")],
    visitSeries: [(n) => ({ lastStart: instantOf(n) }), (n) => ({ isEnded: n % 2 === 0 })],
    deviceToken: [named("token"), named("platform")],
};

const FIXED = {
    business: { slotStepMin: 30, timezone: "America/Sao_Paulo" },
    bookingRequest: {
        serviceId: "s",
        start: instantOf(0),
        clientName: "Lia",
        clientPhone: phoneOf(0),
        createdAt: instantOf(0),
    },
    messageLog: { kind: "thanks", about: [], sentAt: instantOf(0) },
    payment: { appointmentId: null, cents: 5000, method: "pix", paidAt: instantOf(0) },
    messageList: { kind: "own", body: "Oi", clientIds: [], createdAt: instantOf(0) },
    timeWish: { date: "2030-01-01", period: "any", createdAt: instantOf(0) },
    visitSeries: { everyWeeks: 1 },
    expense: { date: "2030-01-01" },
    stockMovement: { reason: "adjust", createdAt: instantOf(0) },
};

export const newRecord = (type, n) => Object.assign({}, FIXED[type], ...PARTS[type].map((part) => part(n)));
