// The shape of every record. The phone checks it on each write and each pull, and the server on each upload.
// The enums are frozen, since an older phone can't read another value: new meaning is a new field or type.
import * as z from "zod";
import { isDate, isTime } from "./calendar.js";
import { refuseField } from "./forms/fields.js";
import { LIMITS, SLOT_STEPS, SYNC_LIMITS } from "./limits.js";
import { hasOwnChanges } from "./merge.js";
import { MAX_CENTS } from "./money.js";
import { hasHalfEmoji } from "./text.js";
import { isZone, toIso } from "./time.js";

/** The stored format that this release writes, on the phone and on the server. */
export const FORMAT = 3;

export const recordId = z
    .string()
    .min(1)
    .max(LIMITS.id)
    .refine((id) => !/\p{Cc}/u.test(id) && !hasHalfEmoji(id), "must be printable text");
export const instant = z.iso
    .datetime({ offset: true })
    .transform(toIso)
    .refine((iso) => /^\d{4}-/.test(iso), "must have a four-digit year");

const text = (max) => z.string().max(max);
const filled = (max) => text(max).min(1);
const between = ([min, max]) => z.int().min(min).max(max);
const cents = between([0, MAX_CENTS]);
const phone = z.string().regex(/^\+[1-9]\d{6,14}$/, "must be an E.164 number");
const time = z.string().refine(isTime, "must be HH:mm");
const date = z.string().refine(isDate, "must be YYYY-MM-DD");
const paymentMethod = z.enum(["pix", "cash", "card", "other"]);
const quantity = z.number().min(0).max(LIMITS.quantity);

// The library reports every fault that it finds, and a hostile record can hold hundreds of thousands. So lists and
// unknown fields are counted first, and checked only up to their first fault.

/** A list of up to `max` of `item`. The first may have a shape of its own. */
const listOf = (item, max, firstItem = item) =>
    z
        .array(z.unknown())
        .max(max)
        .transform((values, context) => {
            const items = [];
            for (const [index, value] of values.entries()) {
                const { data, error } = (index === 0 ? firstItem : item).safeParse(value);
                if (error)
                    return refuseField(context, [index, ...error.issues[0].path], error.issues[0].message);
                items.push(data);
            }
            return items;
        });

const flatValue = z.union([text(LIMITS.notes), z.number(), z.boolean(), z.null()]).optional();

/** Flat fields that this release doesn't know are kept, so a newer phone loses nothing through it. */
const shape = (fields) =>
    z.looseObject(fields).superRefine((data, context) => {
        const unknown = Object.keys(data).filter((name) => !Object.hasOwn(fields, name));
        if (unknown.length > SYNC_LIMITS.unknownFields)
            return refuseField(context, [], `more than ${SYNC_LIMITS.unknownFields} unknown fields`);
        const wrong = unknown.find((name) => !flatValue.safeParse(data[name]).success);
        return (
            wrong !== undefined &&
            refuseField(context, wrong, "must be a short text, a number, a boolean or null")
        );
    });

/** What a row of the log keeps about one visit, list or wish. */
const subject = shape({
    id: recordId,
    when: text(LIMITS.id).nullish(),
    isMention: z.boolean().nullish(),
    missed: instant.nullish(),
    replacedBy: recordId.nullish(),
    isList: z.boolean().nullish(),
    offered: instant.nullish(),
    free: text(LIMITS.notes).nullish(),
    bookedAt: instant.nullish(),
    services: text(LIMITS.notes).nullish(),
});

const NOTES = {
    notes: text(LIMITS.notes).nullish(),
    notesHistory: text(LIMITS.notes).nullish(),
    otherNotes: text(LIMITS.notes).nullish(),
};

const ENDS_AFTER_START = [({ start, end }) => start < end, { path: ["end"], error: "must be after start" }];

export const RECORD_SHAPES = {
    business: shape({
        name: filled(LIMITS.businessName),
        whatsappPhone: phone,
        pixKeyType: z.enum(["cpf", "cnpj", "email", "phone", "random"]).nullish(),
        pixKey: text(LIMITS.pixKey).nullish(),
        merchantName: text(LIMITS.merchantName).nullish(),
        merchantCity: text(LIMITS.merchantCity).nullish(),
        address: text(LIMITS.address).nullish(),
        slotStepMin: z.literal(SLOT_STEPS),
        bookingSlug: text(LIMITS.name).nullish(),
        bookingEnabled: z.boolean().default(true),
        minNoticeHours: between(LIMITS.minNoticeHours).default(2),
        maxDaysAhead: between(LIMITS.maxDaysAhead).default(30),
        timezone: text(LIMITS.id).refine(isZone, "must be an IANA time zone"),
        currency: z.literal("BRL").default("BRL"),
    }),
    workingHours: shape({
        weekday: between([0, 6]),
        start: time,
        end: time,
        closed: z.boolean().nullish(),
        breakStart: time.nullish(),
        breakEnd: time.nullish(),
    }),
    client: shape({
        name: filled(LIMITS.name),
        greeting: text(LIMITS.name).nullish(),
        phone: phone.nullish(),
        birthDay: between([1, 31]).nullish(),
        birthMonth: between([1, 12]).nullish(),
        birthYear: between([1, 9999]).nullish(),
        ...NOTES,
        source: z.enum(["manual", "contacts", "booking"]).optional(),
        createdAt: instant.optional(),
        deletedAt: instant.nullish(),
        isNotCalledBack: z.boolean().nullish(),
        paysMonthly: z.boolean().nullish(),
        wantsNoNews: z.boolean().nullish(),
        messagesTo: recordId.nullish(),
        joinedTo: recordId.nullish(),
        passedOn: text(LIMITS.notes).nullish(),
        removedNotes: text(LIMITS.notes).nullish(),
    }),
    service: shape({
        name: filled(LIMITS.name),
        durationMin: between(LIMITS.durationMin),
        priceCents: cents,
        returnDays: between(LIMITS.returnDays).nullish(),
        bookable: z.boolean().default(true),
        active: z.boolean().default(true),
    }),
    appointment: shape({
        clientId: recordId,
        start: instant,
        end: instant,
        serviceIds: listOf(recordId, LIMITS.servicesPerVisit),
        priceCents: cents,
        status: z.enum(["scheduled", "completed", "no_show", "cancelled"]),
        bookedAt: instant.nullish(),
        seriesId: recordId.nullish(),
        seriesStart: instant.nullish(),
        holdsNoTime: z.boolean().nullish(),
        cancelledBy: text(LIMITS.label).nullish(),
        cancelReason: text(LIMITS.reason).nullish(),
        ...NOTES,
        bookingRequestId: recordId.nullish(),
        // The server keeps these totals for programs (totals.js). The app reads the payments instead.
        paymentStatus: z.enum(["unpaid", "paid"]).optional(),
        receivedCents: cents.nullish(),
        paidAt: instant.nullish(),
        paymentMethod: paymentMethod.nullish(),
        countedCents: cents.nullish(),
        timesLowered: z.int().min(0).nullish(),
    }).refine(...ENDS_AFTER_START),
    visitSeries: shape({ everyWeeks: between([1, 4]), lastStart: instant, isEnded: z.boolean().nullish() }),
    payment: shape({
        clientId: recordId,
        appointmentId: recordId.nullable().default(null),
        cents: between([-MAX_CENTS, MAX_CENTS]).refine((amount) => amount !== 0, "must not be zero"),
        method: paymentMethod,
        paidAt: instant,
        groupId: recordId.nullish(),
        isKept: z.boolean().nullish(),
        isChecked: z.boolean().nullish(),
        isFromUpload: z.boolean().nullish(),
    }),
    visitAnswer: shape({
        appointmentId: recordId,
        clientId: recordId,
        start: instant,
        phone: phone.nullish(),
        isComing: z.boolean().nullish(),
        answeredAt: instant,
    }),
    timeBlock: shape({ start: instant, end: instant, label: text(LIMITS.label).nullish() }).refine(
        ...ENDS_AFTER_START,
    ),
    bookingRequest: shape({
        serviceId: recordId,
        start: instant,
        end: instant.optional(),
        priceCents: cents.nullish(),
        clientName: filled(LIMITS.name),
        clientPhone: phone,
        formId: recordId.nullish(),
        status: z.enum(["pending", "accepted", "rejected", "expired"]),
        rejectReason: text(LIMITS.reason).nullish(),
        isReplySkipped: z.boolean().nullish(),
        createdAt: instant,
        decidedAt: instant.nullish(),
        appointmentId: recordId.nullish(),
    }),
    messageTemplate: shape({
        kind: filled(LIMITS.label),
        name: filled(LIMITS.label).nullish(),
        body: filled(LIMITS.template),
        ownWords: text(LIMITS.notes).nullish(),
    }),
    messageLog: shape({
        kind: filled(LIMITS.label),
        name: filled(LIMITS.label).nullish(),
        clientId: recordId.nullish(),
        phone: phone.nullish(),
        isFromTwin: z.boolean().nullish(),
        about: listOf(subject, 1000),
        text: text(LIMITS.loggedText),
        sentAt: instant,
        skipped: z.boolean().nullish(),
        amountCents: z.int().min(0).nullish(),
        priceCents: z.int().min(0).nullish(),
        owedCents: z.int().min(0).nullish(),
        isCopied: z.boolean().nullish(),
        isInAdvance: z.boolean().nullish(),
    }),
    messageList: shape({
        kind: filled(LIMITS.label),
        name: filled(LIMITS.label),
        body: filled(LIMITS.template),
        clientIds: listOf(recordId, LIMITS.listRecipients),
        needsVisit: z.boolean().nullish(),
        from: instant.nullish(),
        to: instant.nullish(),
        durationMin: between(LIMITS.durationMin).nullish(),
        createdAt: instant,
        resumedOn: date.nullish(),
        endedAt: instant.nullish(),
    }),
    timeWish: shape({
        clientId: recordId,
        date,
        serviceId: recordId,
        period: z.enum(["any", "morning", "afternoon"]),
        createdAt: instant,
        removedAt: instant.nullish(),
    }),
    expense: shape({
        date,
        category: filled(LIMITS.label),
        description: text(LIMITS.description).nullish(),
        amountCents: cents.min(1),
    }),
    product: shape({
        name: filled(LIMITS.name),
        unit: text(LIMITS.label),
        minQuantity: quantity,
        unitCostCents: cents,
    }),
    stockMovement: shape({
        productId: recordId,
        delta: z.number().min(-LIMITS.quantity).max(LIMITS.quantity),
        reason: z.enum(["use", "purchase", "adjust"]),
        createdAt: instant,
    }),
    deviceToken: shape({ token: filled(LIMITS.notes), platform: filled(LIMITS.label) }),
};

const change = z.object({ at: z.int().min(0), rev: recordId });

const envelope = z.object({
    type: z.enum(Object.keys(RECORD_SHAPES), "unknown record type"),
    id: recordId,
    updatedAt: z.int().min(0),
    rev: recordId,
    changes: listOf(
        change.extend({ fields: listOf(recordId, SYNC_LIMITS.fields) }),
        SYNC_LIMITS.fields,
        change,
    )
        .refine((changes) => changes.length > 0, "must not be empty")
        .optional(),
    deleted: z.boolean().default(false),
});

export const issueWords = ({ issues: [{ path, message }] }) =>
    path.length > 0 ? `${path.join(".").slice(0, LIMITS.name)}: ${message}` : message;

/** `{ record }` in its stored form, with instants in UTC and a tombstone emptied, or `{ reason }`. */
export function checkRecord(input) {
    const head = envelope.safeParse(input);
    if (!head.success) return { reason: issueWords(head.error) };
    const { changes, ...whole } = head.data;
    if (whole.deleted) return { record: { ...whole, data: {} } };
    const body = RECORD_SHAPES[head.data.type].safeParse(input.data);
    if (!body.success) return { reason: `data: ${issueWords(body.error)}` };
    if (JSON.stringify(body.data).length > SYNC_LIMITS.recordLength) {
        return { reason: `data: longer than ${SYNC_LIMITS.recordLength} characters` };
    }
    return { record: { ...whole, ...(hasOwnChanges(head.data) && { changes }), data: body.data } };
}
