// A record's parts: what changes, and is merged, as one. A field that isn't listed here is a part by itself.
import { isSameValue } from "./lists.js";
import { PAYMENT, receivedOf, withMoney } from "./payments.js";

export const PIX_KEY = ["pixKeyType", "pixKey"];
export const BIRTHDAY = ["birthDay", "birthMonth", "birthYear"];
export const DECISION = ["status", "rejectReason", "decidedAt", "appointmentId", "isReplySkipped"];

const TOGETHER = {
    business: [PIX_KEY],
    workingHours: [["weekday", "start", "end", "closed", "breakStart", "breakEnd"]],
    client: [BIRTHDAY, ["deletedAt", "joinedTo"]],
    appointment: [["start", "end", "serviceIds"], ["status", "cancelledBy", "cancelReason"], PAYMENT],
    visitAnswer: [["appointmentId", "clientId", "start", "isComing", "answeredAt"]],
    messageLog: [["clientId", "isFromTwin"]],
    timeBlock: [["start", "end"]],
    bookingRequest: [DECISION],
};

/** The parts that `fields` belong to, each as its list of fields, in a fixed order. */
export const partsWith = (type, fields) => [
    ...new Set(
        [...new Set(fields)]
            .sort()
            .map((field) => TOGETHER[type]?.find((part) => part.includes(field)) ?? [field]),
    ),
];

/** A record's data with nothing in one part that depends on another: being paid follows from price and payment. */
export function apart(type, data) {
    if (type !== "appointment") return data;
    const { paymentStatus: _follows, ...rest } = data;
    return { ...rest, receivedCents: receivedOf(data) };
}

/** The way back from `apart`. */
export const together = (type, data) => (type === "appointment" ? withMoney(data, {}) : data);

/** Every field of the parts in which two states of a record differ. */
export function changedFields(type, before, after) {
    const [was, is] = [apart(type, before), apart(type, after)];
    return partsWith(
        type,
        Object.keys({ ...was, ...is }).filter((field) => !isSameValue(was[field], is[field])),
    ).flat();
}
