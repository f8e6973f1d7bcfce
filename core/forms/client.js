import * as z from "zod";
import { formatBirthday, NO_BIRTHDAY, parseBirthday } from "../birthday.js";
import { LIMITS } from "../limits.js";
import { greetingName, greetingOf } from "../messaging/greeting.js";
import { formatPhone } from "../phone.js";
import { filledIn, phone, words } from "./fields.js";

export const clientName = words(LIMITS.name, { missing: "Digite o nome." });

/** A greeting equal to the usual one isn't stored, so it goes on following the name. */
export const clientForm = ({ areaCode, today }) =>
    z
        .object({
            name: clientName,
            greeting: words(LIMITS.name),
            phone: phone(areaCode),
            birthday: filledIn(
                { blank: NO_BIRTHDAY },
                (text, refuse) =>
                    parseBirthday(text, today) ?? refuse("Data inválida. Use dia/mês ou dia/mês/ano: 14/05."),
            ),
            notes: words(LIMITS.notes, { multiline: true }),
            paysMonthly: z.boolean(),
            wantsNoNews: z.boolean(),
            messagesTo: z.string().nullable(),
            isNotCalledBack: z.boolean(),
        })
        .transform(({ birthday, greeting, ...client }) => ({
            ...client,
            ...birthday,
            greeting: greeting && greeting !== greetingName(client.name) ? greeting : null,
        }));

export const clientValues = (client = { name: "" }) => ({
    name: client.name,
    greeting: greetingOf(client),
    phone: formatPhone(client.phone ?? ""),
    birthday: formatBirthday(client),
    notes: client.notes ?? "",
    paysMonthly: Boolean(client.paysMonthly),
    wantsNoNews: Boolean(client.wantsNoNews),
    messagesTo: client.phoneOwner?.id ?? null,
    isNotCalledBack: Boolean(client.isNotCalledBack),
});

/** A new client starts from what was `searched` for: a number is her phone, and anything else her name. */
export const newClientValues = (searched) =>
    /\d/.test(searched) && !/\p{L}/u.test(searched)
        ? { ...clientValues(), phone: searched.trim() }
        : clientValues({ name: searched });

export const missingPhoneForm = (areaCode) =>
    z.object({ phone: phone(areaCode, { missing: "Digite o telefone." }) });

export const greetingForm = z.object({ greeting: words(LIMITS.name, { missing: "Digite o nome." }) });
