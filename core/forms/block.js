import * as z from "zod";
import { isWholeDays, lastDayOf } from "../blocks.js";
import { LIMITS } from "../limits.js";
import { asClosingTime } from "../slots.js";
import { dateIn, instantAt, spanOfDays, timeIn } from "../time.js";
import { date, refuseField, skippingHidden, time, words } from "./fields.js";

/** `lastDate` is the last day that the block touches, so an `endTime` of midnight is the end of that day. */
function spanOf({ isAllDay, firstDate, lastDate, startTime, endTime }, zone) {
    if (isAllDay) {
        const { from, to } = spanOfDays(zone, firstDate, lastDate);
        return { start: from, end: to };
    }
    return {
        start: instantAt(zone, firstDate, startTime),
        end: instantAt(zone, lastDate, asClosingTime(endTime)),
    };
}

const USUAL_HOURS = { startTime: "13:00", endTime: "18:00" };

export const blockForm = (zone) =>
    skippingHidden(
        (form) => form.isAllDay && USUAL_HOURS,
        z.object({
            isAllDay: z.boolean(),
            firstDate: date,
            lastDate: date,
            startTime: time,
            endTime: time,
            label: words(LIMITS.label),
        }),
    ).transform((form, context) => {
        if (form.lastDate < form.firstDate)
            return refuseField(context, "lastDate", "O último dia não pode vir antes do primeiro.");
        const span = spanOf(form, zone);
        if (span.end <= span.start)
            return refuseField(context, "endTime", "O fim precisa ser depois do início.");
        return { span, label: form.label || null };
    });

/** A new block is the whole of `day`. */
export const newBlockValues = (day) => ({
    isAllDay: true,
    firstDate: day,
    lastDate: day,
    ...USUAL_HOURS,
    label: "",
});

export const blockValues = (block, zone) => ({
    ...newBlockValues(dateIn(zone, block.start)),
    label: block.label ?? "",
    lastDate: lastDayOf(block, zone),
    ...(!isWholeDays(block, zone) && {
        isAllDay: false,
        startTime: timeIn(zone, block.start),
        endTime: timeIn(zone, block.end),
    }),
});
