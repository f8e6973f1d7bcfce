// Time that she has closed. A block's label is for her eyes only.
import { dateWords, hourWords, spanWords } from "./dateWords.js";
import { dateIn, timeIn, toMs } from "./time.js";

export const blockTitle = ({ label }) => (label ? `Bloqueado · ${label}` : "Bloqueado");

export const isWholeDays = ({ start, end }, zone) =>
    [start, end].every((edge) => timeIn(zone, edge) === "00:00");

/** A block that ends at midnight doesn't touch the day that begins then. */
export const lastDayOf = ({ end }, zone) => dateIn(zone, toMs(end) - 1);

/** "dia inteiro", "das 14h às 16h", or with the dates when it reaches over several days. */
export function blockWords(block, zone) {
    const [first, last] = [dateIn(zone, block.start), lastDayOf(block, zone)];
    if (isWholeDays(block, zone))
        return first === last ? "dia inteiro" : `de ${dateWords(first)}, até ${dateWords(last)}`;
    if (first === last) return spanWords(zone, block);
    const until = timeIn(zone, block.end) === "00:00" ? "à meia-noite" : `às ${hourWords(zone, block.end)}`;
    return `de ${dateWords(first)}, às ${hourWords(zone, block.start)}, até ${dateWords(last)}, ${until}`;
}
