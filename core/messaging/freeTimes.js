import { dateWords, hourWords } from "../dateWords.js";
import { range } from "../lists.js";
import { joinList } from "../text.js";
import { toClient } from "./drafts.js";

const TIMES_A_DAY = 5;

/** At most five of a day's starts, from its first to its last. */
const spread = (slots) =>
    slots.length <= TIMES_A_DAY
        ? slots
        : range(TIMES_A_DAY).map(
              (index) => slots[Math.round((index * (slots.length - 1)) / (TIMES_A_DAY - 1))],
          );

function dayLine({ date, slots }, zone) {
    const hours = spread(slots).map((start) => hourWords(zone, start));
    return `${dateWords(date)}: ${joinList(hours)}${slots.length > hours.length ? ", entre outros" : ""}`;
}

/** `days` are `[{ date, slots }]`. Gives "sexta, 08/01: 9h, 10h30 e 15h", a line for each day that has any. */
export const freeTimesWords = (days, zone) =>
    days
        .filter(({ slots }) => slots.length > 0)
        .map((day) => dayLine(day, zone))
        .join("\n");

export const hasFreeTimes = (days) => days.some(({ slots }) => slots.length > 0);

export const freeTimesDraft = (client, days) => ({ ...toClient("free_times", client), days });
