// What each placeholder stands for in a draft. `salon` is `{ business, templates, serverUrl, now }`.
import { dateWords, daysWords, hoursWords, salutationAt, whenWords } from "../dateWords.js";
import {
    answerLink,
    bookingLink,
    paymentLink,
    whyNoBookingLink,
    whyNoPaymentLink,
    whyUnreachable,
} from "../links.js";
import { answerToken, paymentToken, referenceOf } from "../linkTokens.js";
import { formatMoney } from "../money.js";
import { totalBalance } from "../payments.js";
import { chargeCode } from "../pixCode.js";
import { pixKeyWords } from "../pixKey.js";
import { dateIn } from "../time.js";
import { isUpcoming, serviceWords, totalPrice } from "../visits.js";
import { freeTimesWords } from "./freeTimes.js";
import { greetingOf, shortNameOf } from "./greeting.js";
import { kindOf } from "./kinds.js";
import { splitPlaceholders, usesPlaceholder } from "./placeholders.js";

/** The txid comes from the visit, because WhatsApp would read the default "***" as bold marks. */
const termsOf = ({ amountCents, visits }) => ({ amountCents, txid: referenceOf(visits[0].id) });

export const pixCodeFor = (draft, business) => chargeCode(business, termsOf(draft));

const whenOf = (visits, { business: { timezone }, now }) =>
    daysWords(timezone, visits, (start) => whenWords(start, timezone, now));

const momentsOf = (visits, salon) =>
    `${whenOf(visits, salon)}, às ${hoursWords(salon.business.timezone, visits)}`;

const moneyOf = ({ visits }, cents) => visits.length > 0 && formatMoney(cents);

/** A link that can't be opened is left out, unless no code goes with it: then the code takes its place. */
function pixLink(draft, { business, serverUrl }, body) {
    if (!business.pixKey) return "";
    if (whyNoPaymentLink(serverUrl, business))
        return usesPlaceholder(body, "pixcode") ? "" : pixCodeFor(draft, business);
    return paymentLink(serverUrl, business.bookingSlug, paymentToken(business.linkSecret, termsOf(draft)));
}

/** It covers all her visits of that day. */
function linkToAnswer({ client, visits: [visit] }, { business, serverUrl, now }) {
    if (!visit || !isUpcoming(visit, now) || whyUnreachable(serverUrl, business)) return "";
    const token = answerToken(business.linkSecret, client, dateIn(business.timezone, visit.start));
    return answerLink(serverUrl, business.bookingSlug, token);
}

const VALUES = {
    answer: linkToAnswer,
    // A birthday wish is for her even on someone else's phone.
    client: ({ client, kind }) => greetingOf((kind !== "birthday" && client.phoneOwner) || client),
    when: ({ visits, times = visits }, salon) => whenOf(times, salon),
    date: ({ visits, times = visits }, { business: { timezone } }) =>
        daysWords(timezone, times, (start) => dateWords(dateIn(timezone, start))),
    time: ({ visits, times = visits }, { business }) => hoursWords(business.timezone, times),
    service: ({ visits, client }) =>
        visits.length > 0 &&
        (serviceWords(...visits) || "atendimento") + (client.phoneOwner ? ` de ${shortNameOf(client)}` : ""),
    price: (draft) => moneyOf(draft, draft.amountCents ?? totalPrice(draft.visits)),
    total: (draft) => moneyOf(draft, totalPrice(draft.visits)),
    remaining: (draft) => moneyOf(draft, Math.max(0, totalBalance(draft.visits) - (draft.amountCents ?? 0))),
    pixcode: (draft, { business }) => business.pixKey && pixCodeFor(draft, business),
    pixlink: pixLink,
    pixkey: (_, { business }) =>
        business.pixKey && pixKeyWords(business.pixKeyType ?? "random", business.pixKey),
    reason: ({ reason }) => reason,
    before: ({ before }, salon) =>
        momentsOf(
            before.map((start) => ({ start })),
            salon,
        ),
    next: ({ client }, salon) => client.next && momentsOf([client.next], salon),
    invite: ({ client }) => !client.next && "Quando quiser marcar um novo horário, é só me chamar.",
    times: ({ days }, { business }) => freeTimesWords(days, business.timezone),
    salutation: (_, { business, now }) => salutationAt(business.timezone, now),
    business: (_, { business }) => business.name,
    address: (_, { business }) => business.address,
    link: (_, { business, serverUrl }) =>
        !whyNoBookingLink(serverUrl, business) && bookingLink(serverUrl, business.bookingSlug),
};

/** The value of each field that `body` uses and the draft's kind has; "" where there is none. */
export const valuesFor = (draft, salon, body) =>
    Object.fromEntries(
        splitPlaceholders(body)
            .filter(({ name }) => kindOf(draft).fields.includes(name))
            .map(({ name }) => [name, VALUES[name](draft, salon, body) || ""]),
    );
