// What each placeholder stands for in a draft. `salon` is `{ business, templates, serverUrl, now }`.
import { answerToken } from "../answers.js";
import { dateWords, hoursWords, hourWords, salutationAt, whenWords } from "../dateWords.js";
import { answerLink, bookingLink, paymentLink, whyNoBookingLink, whyUnreachable } from "../links.js";
import { formatMoney } from "../money.js";
import { totalBalance } from "../payments.js";
import { buildPixCode } from "../pixCode.js";
import { pixKeyWords } from "../pixKey.js";
import { joinList } from "../text.js";
import { dateIn } from "../time.js";
import { isUpcoming, nextStartOf, serviceWords, totalPrice } from "../visits.js";
import { freeTimesWords } from "./freeTimes.js";
import { greetingOf } from "./greeting.js";
import { kindOf } from "./kinds.js";
import { splitPlaceholders, usesPlaceholder } from "./placeholders.js";

/** The txid comes from the visit, because WhatsApp would read the default "***" as bold marks. */
export const pixCodeFor = (draft, business) =>
    buildPixCode({
        key: business.pixKey,
        name: business.merchantName || business.name,
        city: business.merchantCity || "Brasil",
        amountCents: draft.amountCents,
        txid: `HM${draft.visits[0].id}`,
    });

const eachStart =
    (words) =>
    ({ visits }, salon) =>
        joinList(visits.map(({ start }) => words(start, salon.business.timezone, salon.now)));

const momentOf = (start, { business, now }) =>
    start && `${whenWords(start, business.timezone, now)}, às ${hourWords(business.timezone, start)}`;

const moneyOf = ({ visits }, cents) => visits.length > 0 && formatMoney(cents);

/** Without an https address the link is left out, unless no code goes with it: then the code takes its place. */
function pixLink(draft, { business, serverUrl }, body) {
    if (!business.pixKey) return "";
    const code = pixCodeFor(draft, business);
    return paymentLink(serverUrl, code) || (usesPlaceholder(body, "pixcode") ? "" : code);
}

/** It covers all her visits of that day. */
function linkToAnswer({ client, visits: [visit] }, { business, serverUrl, now }) {
    if (!visit || !isUpcoming(visit, now) || whyUnreachable(serverUrl, business)) return "";
    const date = dateIn(business.timezone, visit.start);
    const starts = client.booked.filter((start) => dateIn(business.timezone, start) === date);
    return answerLink(
        serverUrl,
        business.bookingSlug,
        answerToken(business.linkSecret, { clientId: client.id, date, starts }),
    );
}

const VALUES = {
    answer: linkToAnswer,
    client: ({ client }) => greetingOf(client),
    when: eachStart(whenWords),
    date: eachStart((start, zone) => dateWords(dateIn(zone, start))),
    time: ({ visits }, { business }) => hoursWords(business.timezone, visits),
    service: ({ visits }) => visits.length > 0 && (serviceWords(...visits) || "atendimento"),
    price: (draft) => moneyOf(draft, draft.amountCents ?? totalPrice(draft.visits)),
    total: (draft) => moneyOf(draft, totalPrice(draft.visits)),
    remaining: (draft) => moneyOf(draft, totalBalance(draft.visits) - draft.amountCents),
    pixcode: (draft, { business }) => business.pixKey && pixCodeFor(draft, business),
    pixlink: pixLink,
    pixkey: (_, { business }) =>
        business.pixKey && pixKeyWords(business.pixKeyType ?? "random", business.pixKey),
    reason: ({ reason }) => reason,
    before: ({ before }, salon) => momentOf(before, salon),
    next: ({ client }, salon) => momentOf(nextStartOf(client, salon.now), salon),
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
