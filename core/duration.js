import { fold, twoDigits } from "./text.js";

/** Minutes from "45", "45 min", "1h30", "1:30" or "1,5 h", or null. */
export function parseDuration(typed) {
    const text = fold(typed).replace(/ e | /g, "");
    const [, hours, minutes] =
        text.match(/^(?:(\d+(?:[.,]\d+)?)(?::|h|hs|hrs?|horas?))?(?:(\d+)(?:m|mins?|minutos?)?)?$/) ?? [];
    if (!hours && !minutes) return null;
    return Math.round(Number((hours ?? "0").replace(",", ".")) * 60) + Number(minutes ?? 0);
}

/** "45 min", "1h", "1h30" */
export function durationWords(minutes) {
    if (minutes < 60) return `${minutes} min`;
    return `${Math.floor(minutes / 60)}h${minutes % 60 ? twoDigits(minutes % 60) : ""}`;
}
