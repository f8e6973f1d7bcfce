import * as z from "zod";
import { isTime } from "../calendar.js";
import { LIMITS, SLOT_STEPS } from "../limits.js";
import { pick } from "../lists.js";
import { formatPhone } from "../phone.js";
import { pixText } from "../pixCode.js";
import { normalizePixKey, PIX_KEY_TYPES, pixKeyDoubt } from "../pixKey.js";
import { asClosingTime } from "../slots.js";
import { cut, oneLine } from "../text.js";
import { phone, refuseField, skippingHidden, time, wholeNumber, words } from "./fields.js";

export const businessForm = z.object({
    name: words(LIMITS.businessName, { missing: "Digite o nome do seu negócio." }),
    whatsappPhone: phone(null, { missing: "Digite o seu WhatsApp, com DDD." }),
    address: words(LIMITS.address),
    timezone: z.string(),
});

export const addressForm = z.object({ address: words(LIMITS.address, { missing: "Digite o endereço." }) });

export const businessValues = ({ name = "", whatsappPhone = "", address, timezone }) => ({
    name,
    whatsappPhone: formatPhone(whatsappPhone),
    address: address ?? "",
    timezone,
});

/** The code has room for few letters, so a long name or city is cut rather than refused. */
const shortened = (length) => z.string().transform((text) => cut(oneLine(text), length).trim());

export const pixForm = ({ keyRequired }) =>
    z
        .object({
            pixKeyType: z.enum(Object.keys(PIX_KEY_TYPES)),
            pixKey: z.string(),
            confirmedKey: z.string().optional(),
            merchantName: shortened(LIMITS.merchantName),
            merchantCity: shortened(LIMITS.merchantCity),
        })
        .transform(({ confirmedKey, ...form }, context) => {
            if (form.pixKey.trim() === "" && !keyRequired) return { ...form, pixKey: null };
            const pixKey = normalizePixKey(form.pixKeyType, form.pixKey);
            const doubt = pixKeyDoubt(form.pixKeyType, form.pixKey, confirmedKey);
            if (doubt) refuseField(context, "pixKey", doubt.question);
            else if (!pixKey) refuseField(context, "pixKey", PIX_KEY_TYPES[form.pixKeyType].problem);
            if (!pixText(form.merchantName))
                refuseField(context, "merchantName", "Digite o nome de quem recebe.");
            if (!pixText(form.merchantCity)) refuseField(context, "merchantCity", "Digite a cidade.");
            return { ...form, pixKey };
        });

export const pixValues = (business) => ({
    pixKeyType: business.pixKeyType ?? "phone",
    pixKey: formatPhone(business.pixKey ?? ""),
    confirmedKey: business.pixKey ?? "",
    merchantName: business.merchantName || cut(business.name ?? "", LIMITS.merchantName),
    merchantCity: business.merchantCity ?? "",
});

const USUAL_HOURS = { start: "09:00", end: "18:00", breakStart: "12:00", breakEnd: "13:00" };

/** A closed day keeps its hours for when it opens again; only those left blank are replaced. */
function hiddenHours(day) {
    const unusedBreak = day.hasBreak ? [] : ["breakStart", "breakEnd"];
    const hidden = day.open ? unusedBreak : Object.keys(USUAL_HOURS);
    return pick(
        USUAL_HOURS,
        hidden.filter((field) => !isTime(day[field])),
    );
}

const workingDay = skippingHidden(
    hiddenHours,
    z.object({
        weekday: z.int(),
        open: z.boolean(),
        start: time,
        end: time,
        hasBreak: z.boolean(),
        breakStart: time,
        breakEnd: time,
    }),
).transform(({ weekday, open, start, end, hasBreak, breakStart, breakEnd }, context) => {
    const closing = asClosingTime(end);
    if (open && closing <= start) return refuseField(context, "end", "Feche depois de abrir.");
    if (open && hasBreak && !(start < breakStart && breakStart < breakEnd && breakEnd < closing)) {
        return refuseField(context, "breakEnd", "A pausa precisa caber dentro do expediente.");
    }
    const pause = hasBreak ? { breakStart, breakEnd } : { breakStart: null, breakEnd: null };
    return { weekday, closed: !open, start, end, ...pause };
});

export const hoursForm = z.object({ days: z.array(workingDay), slotStepMin: z.literal(SLOT_STEPS) });

/** Monday first. A new salon starts open from Monday to Saturday, 9h to 18h. */
export const hoursValues = (hours, slotStepMin = 30) => ({
    slotStepMin,
    days: [1, 2, 3, 4, 5, 6, 0].map((weekday) => {
        const saved = hours.find((day) => day.weekday === weekday);
        return {
            weekday,
            open: saved ? !saved.closed : hours.length === 0 && weekday !== 0,
            start: saved?.start ?? USUAL_HOURS.start,
            end: saved?.end ?? USUAL_HOURS.end,
            hasBreak: Boolean(saved?.breakStart),
            breakStart: saved?.breakStart ?? USUAL_HOURS.breakStart,
            breakEnd: saved?.breakEnd ?? USUAL_HOURS.breakEnd,
        };
    }),
});

export const bookingRulesForm = z
    .object({
        minNoticeHours: wholeNumber(LIMITS.minNoticeHours, "horas"),
        maxDaysAhead: wholeNumber(LIMITS.maxDaysAhead, "dias"),
    })
    .transform((rules, context) => {
        const fewestDays = Math.ceil(rules.minNoticeHours / 24);
        if (rules.maxDaysAhead >= fewestDays) return rules;
        return refuseField(
            context,
            "maxDaysAhead",
            `Com ${rules.minNoticeHours} horas de antecedência, use ${fewestDays} dias ou mais, ou o link fica sem horários.`,
        );
    });

export const bookingRulesValues = ({ minNoticeHours, maxDaysAhead }) => ({
    minNoticeHours: String(minNoticeHours),
    maxDaysAhead: String(maxDaysAhead),
});
