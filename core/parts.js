// A record's parts: what changes, and is merged, as one. A field that isn't listed here is a part by itself.
import { isSameValue } from "./lists.js";
import { toIso, toMs } from "./time.js";

export const PIX_KEY = ["pixKeyType", "pixKey"];
export const BIRTHDAY = ["birthDay", "birthMonth", "birthYear"];
export const DECISION = ["status", "rejectReason", "decidedAt", "appointmentId", "isReplySkipped"];

const NOTES = ["notes", "notesHistory", "otherNotes"];

const TOGETHER = {
    business: [PIX_KEY],
    workingHours: [["weekday", "start", "end", "closed", "breakStart", "breakEnd"]],
    client: [NOTES, BIRTHDAY, ["deletedAt", "joinedTo"]],
    appointment: [NOTES, ["end", "serviceIds"], ["status", "cancelledBy", "cancelReason"]],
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

/** A record's data as its parts have it. An appointment's `end` is then its length, so that it follows its `start`. */
export const asParts = (type, data) =>
    type === "appointment" && data.end ? { ...data, end: toMs(data.end) - toMs(data.start) } : data;

export const fromParts = (type, data) =>
    type === "appointment" && data.end ? { ...data, end: toIso(toMs(data.start) + data.end) } : data;

/** Every field of the parts in which two states of a record differ. */
export function changedFields(type, ...states) {
    const [before, after] = states.map((data) => asParts(type, data));
    return partsWith(
        type,
        Object.keys({ ...before, ...after }).filter((field) => !isSameValue(before[field], after[field])),
    ).flat();
}
