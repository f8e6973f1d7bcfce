// A record's parts: what changes, and is merged, as one. A field that isn't listed here is a part by itself.
import { isSameValue } from "./lists.js";

export const PIX_KEY = ["pixKeyType", "pixKey"];
export const BIRTHDAY = ["birthDay", "birthMonth", "birthYear"];
export const DECISION = ["status", "rejectReason", "decidedAt", "appointmentId", "isReplySkipped"];

const TOGETHER = {
    business: [PIX_KEY],
    workingHours: [["weekday", "start", "end", "closed", "breakStart", "breakEnd"]],
    client: [BIRTHDAY, ["deletedAt", "joinedTo"]],
    appointment: [
        ["start", "end", "serviceIds"],
        ["status", "cancelledBy", "cancelReason"],
    ],
    visitAnswer: [["appointmentId", "clientId", "phone", "start", "isComing", "answeredAt"]],
    messageTemplate: [["body", "ownWords"]],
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

/** Every field of the parts in which two states of a record differ. */
export const changedFields = (type, before, after) =>
    partsWith(
        type,
        Object.keys({ ...before, ...after }).filter((field) => !isSameValue(before[field], after[field])),
    ).flat();
