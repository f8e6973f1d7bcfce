// Every kind of message, each described once.
// - `label`, `icon`, `moment`: its name, and the group under which Modelos lists it.
// - `fields`, `needs`, `body`: what its template may and must use, and its default words. With `isStored`, the first
//   run saves those.
// - `offer(situation)`: its draft for "Mensagem", where it fits; `isLikely(situation)` puts it first while unsent.
// - `due`: by section of Para enviar, its drafts for `(book, clock)`. `why(draft, clock)` is the row's second line.
// - `example(situation)`: what its preview needs beyond a client and a visit.
import { isExpected } from "../answers.js";
import { birthdayIn, wishDates } from "../birthday.js";
import { addDays, daysFrom, partsOf } from "../calendar.js";
import { daysWords, hoursWords, nearDateWords } from "../dateWords.js";
import { groupsOf, sortedBy } from "../lists.js";
import { formatMoney } from "../money.js";
import { balanceOf, isOwing, totalBalance } from "../payments.js";
import { formatPhone } from "../phone.js";
import { countOf } from "../text.js";
import { addMinutes, dateIn, DAY, instantAt, spanOfDays, toIso, toMs } from "../time.js";
import { isMissed, serviceWords } from "../visits.js";
import { chargeDraft, chargesFor } from "./charges.js";
import {
    birthdayDraft,
    callBackDraft,
    clientDayOf,
    confirmationDraft,
    dayReminderDraft,
    missedDraft,
    ofKind,
    REMINDER_DAYS,
    reminderDraft,
    thanksDraft,
} from "./drafts.js";
import { freeTimesDraft } from "./freeTimes.js";
import { heardOf, stillTrue } from "./heard.js";
import { listDraft } from "./messageLists.js";
import { cancellationDraft, waitsForNotice } from "./notices.js";
import { settlingStamp } from "./stamps.js";

const OF_A_VISIT = ["when", "date", "time", "service", "price", "remaining", "pixkey"];
const OF_THE_SALON = ["salutation", "business", "address", "link"];
const ABOUT_A_VISIT = ["client", ...OF_A_VISIT, ...OF_THE_SALON];
const OF_A_CHARGE = ["client", ...OF_A_VISIT, "pixlink", "pixcode", "total", "salutation", "business"];

const NEXT_OR_INVITE = "Seu próximo horário é {next}.\n{invite}";
const HOW_TO_PAY = "Chave Pix: {pixkey}\nQR Code: {pixlink}\nPix Copia e Cola:\n{pixcode}";

const A_WAY_TO_PAY = {
    oneOf: ["pixcode", "pixlink", "pixkey"],
    problem: "A cobrança precisa do código {pix}, do link {pixlink} ou da {chave pix}.",
};

export const MOMENTS = {
    daily: "No dia a dia",
    own: "Seus modelos",
    request: "Resposta a pedido",
    change: "Quando algo muda",
    filling: "Para garantir e encher a agenda",
};

function timesWords({ visits }, { zone, today }) {
    const days = daysWords(zone, visits, (start) => nearDateWords(dateIn(zone, start), today));
    return `${days}, às ${hoursWords(zone, visits)}`;
}

const leading = (words) => (draft, clock) => `${words} ${timesWords(draft, clock)}`;
const numberWords = ({ client }) => formatPhone(client.phone ?? "");

const perClientDay = (visits, zone) => groupsOf(visits, (visit) => clientDayOf(visit, zone));
const noticesOf =
    (kind) =>
    ({ notices }) =>
        notices.filter(ofKind(kind));
const repliesOf =
    (kind) =>
    ({ replies }) =>
        replies.filter(ofKind(kind));

const noticeOffer =
    (kind) =>
    ({ notices }) =>
        sortedBy(notices.filter(ofKind(kind)), (draft) => Boolean(settlingStamp(draft)))[0];

const hasBirthdayOn = (dates, client) =>
    dates.some((date) => birthdayIn(partsOf(date).year, client) === date);

function chargeWords({ amountCents, visits }) {
    const part = amountCents < totalBalance(visits) ? ` de ${formatMoney(totalBalance(visits))}` : "";
    return `${formatMoney(amountCents)}${part} · ${countOf(visits.length, "atendimento")}`;
}

const halfThePrice = ({ visit }) => ({
    visits: [{ ...visit, heldCents: 0, client: { ...visit.client, creditCents: 0 } }],
    amountCents: Math.round(visit.priceCents / 2),
});

export const MESSAGE_KINDS = {
    reminder: {
        label: "Lembrete",
        icon: "alarm-outline",
        moment: "daily",
        isStored: true,
        fields: [...ABOUT_A_VISIT, "answer"],
        body: "Oi, {client}! Tudo bem? Passando para lembrar do seu horário: {when}, às {time} ({service}).\nPosso confirmar? Se precisar remarcar, é só me avisar 😊\nSe preferir, responda por aqui: {answer}",
        offer: ({ visit, sameDay, clock }) =>
            visit && isExpected(visit, clock.now) && dayReminderDraft(visit, sameDay, clock),
        isLikely: ({ visit, notices, clock }) =>
            !waitsForNotice(notices)(visit) && toMs(visit.start) - clock.now < REMINDER_DAYS * DAY,
        due: {
            reminders: ({ visits, remindUntil }, clock) =>
                perClientDay(
                    visits.filter((visit) => !(visit.start >= remindUntil) && isExpected(visit, clock.now)),
                    clock.zone,
                ).map((group) => reminderDraft(group, clock)),
        },
        why: timesWords,
        example: ({ visit, sameDay, clock }) => dayReminderDraft(visit, sameDay, clock),
    },
    thanks: {
        label: "Agradecimento",
        icon: "heart-outline",
        moment: "daily",
        isStored: true,
        fields: [...ABOUT_A_VISIT, "next", "invite"],
        body: `Oi, {client}! Foi um prazer te atender. Agradeço a confiança! 😊\n${NEXT_OR_INVITE}`,
        offer: ({ served, visit, clock }) =>
            served &&
            (served.id === visit?.id || clock.now - toMs(served.start) < 7 * DAY) &&
            thanksDraft([served]),
        isLikely: ({ served, clock }) =>
            served.status === "completed" && clock.now - toMs(served.start) < 2 * DAY,
        due: {
            thanks({ visits, thankedIds }, { zone, today }) {
                const { from, to } = spanOfDays(zone, addDays(today, -1), today);
                const done = visits.filter(
                    ({ status, start }) => status === "completed" && start >= from && start < to,
                );
                return groupsOf(done, ({ clientId }) => clientId)
                    .map(thanksDraft)
                    .filter((draft) => settlingStamp(draft) || !thankedIds.includes(draft.client.id));
            },
        },
        why: leading("Veio"),
    },
    birthday: {
        label: "Aniversário",
        icon: "gift-outline",
        moment: "daily",
        isStored: true,
        fields: ["client", ...OF_THE_SALON],
        body: "Feliz aniversário, {client}! 🎉 Muita saúde, alegria e um ótimo ano para você!\nUm abraço, {business}",
        offer: ({ client, clock }) =>
            !client.phoneOwner &&
            hasBirthdayOn(daysFrom(addDays(clock.today, -7), 9), client) &&
            birthdayDraft(client, clock.today, clock.zone),
        isLikely: ({ client, clock }) => hasBirthdayOn(wishDates(clock.today), client),
        due: {
            birthdays: ({ celebrating }, { zone }) =>
                celebrating
                    .filter(({ phoneOwner }) => !phoneOwner)
                    .map((client) => birthdayDraft(client, client.birthdayOn, zone)),
        },
        why: ({ date }, { today }) =>
            date === today ? "Faz aniversário hoje" : `Fez aniversário ${nearDateWords(date, today)}`,
    },
    pix: {
        label: "Cobrança Pix",
        icon: "cash-outline",
        moment: "daily",
        isStored: true,
        fields: OF_A_CHARGE,
        needs: A_WAY_TO_PAY,
        body: `Oi, {client}! Tudo bem? Ficou {price} ({service} – {date}). Se já pagou, pode desconsiderar 😊\n${HOW_TO_PAY}`,
        offer: ({ unpaid, clock }) => unpaid.length > 0 && chargeDraft(unpaid, clock.now),
        isLikely: ({ unpaid }) => unpaid.some(isOwing),
        due: {
            charges: ({ unpaid }, clock) => chargesFor(unpaid, clock),
        },
        why: chargeWords,
        example: ({ visit }) => ({ amountCents: balanceOf(visit) || visit.priceCents }),
    },
    booking_accept: {
        label: "Confirmação",
        icon: "checkmark-done",
        moment: "request",
        isStored: true,
        fields: [...ABOUT_A_VISIT, "answer"],
        body: "Oi, {client}! Seu horário está confirmado: {date}, às {time} ({service}).\nQualquer imprevisto, é só me avisar. Até lá! 😊",
        offer: ({ visit, clock }) => visit && isExpected(visit, clock.now) && confirmationDraft(visit),
        isLikely: ({ visit, notices }) =>
            stillTrue(visit).length === 0 && !notices.some(ofKind("reschedule")),
        due: { notices: noticesOf("booking_accept"), replies: repliesOf("booking_accept") },
        why: leading("Marcado:"),
    },
    booking_reject: {
        label: "Recusa",
        icon: "close-circle-outline",
        moment: "request",
        isStored: true,
        fields: [...ABOUT_A_VISIT, "reason"],
        body: "Oi, {client}! Poxa, não vou conseguir te atender {date}, às {time}.\n{reason}\nVamos tentar outro horário? Me conta quando fica bom para você.",
        due: { replies: repliesOf("booking_reject") },
        why: leading("Recusado:"),
        example: () => ({ reason: "Esse horário acabou de ser ocupado." }),
    },
    lapsed_request: {
        label: "Pedido que passou",
        icon: "hourglass-outline",
        moment: "request",
        fields: ABOUT_A_VISIT,
        body: "Oi, {client}! Só vi agora o seu pedido para {date}, às {time} ({service}). Desculpe a demora!\nAinda quer marcar? Me conta quando fica bom para você.",
        due: { replies: repliesOf("lapsed_request") },
        why: leading("Pedido sem resposta:"),
    },
    reschedule: {
        label: "Remarcação",
        icon: "swap-horizontal",
        moment: "change",
        fields: [...ABOUT_A_VISIT, "before", "answer"],
        body: "Oi, {client}! Seu horário foi remarcado: era {before}, e agora é {when}, às {time} ({service}).\nQualquer coisa, é só me avisar 😊",
        offer: noticeOffer("reschedule"),
        isLikely: () => true,
        due: { notices: noticesOf("reschedule") },
        why: leading("Mudou para"),
        example: ({ visit }) => ({ before: [addMinutes(visit.start, -120)] }),
    },
    cancellation: {
        label: "Cancelamento",
        icon: "calendar-clear-outline",
        moment: "change",
        fields: [...ABOUT_A_VISIT, "reason", "next", "invite"],
        body: `Oi, {client}! Vou precisar cancelar o seu horário ({when}, às {time}). Desculpe o transtorno!\n{reason}\n${NEXT_OR_INVITE}`,
        offer: ({ visit, notices, clock }) =>
            noticeOffer("cancellation")({ notices }) ??
            (visit?.status === "cancelled" &&
                visit.start > toIso(clock.now) &&
                heardOf(visit).length === 0 &&
                cancellationDraft(visit)),
        isLikely: () => true,
        due: { notices: noticesOf("cancellation") },
        why: leading("Cancelado:"),
        example: () => ({ reason: "Não vou abrir nesse dia." }),
    },
    missed: {
        label: "Falta",
        icon: "help-circle-outline",
        moment: "change",
        fields: [...ABOUT_A_VISIT, "next", "invite"],
        body: `Oi, {client}! Não te vi no horário de {when}, às {time}. Está tudo bem?\n${NEXT_OR_INVITE}`,
        offer: ({ visit, clock }) => visit && isMissed(visit, clock.now) && missedDraft(visit),
        isLikely: () => true,
    },
    deposit: {
        label: "Sinal",
        icon: "wallet-outline",
        moment: "filling",
        fields: OF_A_CHARGE,
        needs: A_WAY_TO_PAY,
        body: `Oi, {client}! O sinal do seu horário de {when}, às {time}, fica em {price}. O total é {total}, e depois deste Pix ficam faltando {remaining}.\n${HOW_TO_PAY}`,
        why: (draft) => `Sinal de ${chargeWords(draft)}`,
        example: halfThePrice,
    },
    part: {
        label: "Cobrança de uma parte",
        icon: "cash-outline",
        moment: "daily",
        fields: OF_A_CHARGE,
        needs: A_WAY_TO_PAY,
        body: `Oi, {client}! Tudo bem? Segue o Pix de uma parte: {price} ({service} – {date}). Depois dela ficam faltando {remaining}.\n${HOW_TO_PAY}`,
        why: chargeWords,
        example: halfThePrice,
    },
    fee: {
        label: "Taxa de falta",
        icon: "cash-outline",
        moment: "change",
        fields: OF_A_CHARGE,
        needs: A_WAY_TO_PAY,
        body: `Oi, {client}! Tudo bem? Como o horário de {date}, às {time}, ficou reservado para você, há uma taxa de {price}.\n${HOW_TO_PAY}`,
        why: ({ amountCents }) => `Taxa de ${formatMoney(amountCents)}`,
        example: halfThePrice,
    },
    vacancy: {
        label: "Vagou",
        icon: "hourglass-outline",
        moment: "filling",
        fields: ABOUT_A_VISIT,
        body: "Oi, {client}! Vagou um horário: {when}, às {time} ({service}).\nQuer ficar com ele? É só me responder 😊",
        due: { vacancies: ({ vacancies }) => vacancies },
        why: leading("Vagou"),
    },
    free_times: {
        label: "Horários livres",
        icon: "time-outline",
        moment: "filling",
        fields: ["client", "times", ...OF_THE_SALON],
        needs: { oneOf: ["times"], problem: "Esta mensagem precisa do campo {horários}." },
        body: "Oi, {client}! Tenho estes horários livres:\n{times}\nQual fica melhor para você? 😊\nSe preferir, escolha pelo link: {link}",
        why: numberWords,
        offer: ({ client, freeDays }) => freeTimesDraft(client, freeDays),
        example({ clock: { zone, today } }) {
            const date = addDays(today, 1);
            return {
                days: [
                    { date, slots: ["09:00", "10:30", "15:00"].map((time) => instantAt(zone, date, time)) },
                ],
            };
        },
    },
    call_back: {
        label: "Retorno",
        icon: "refresh-outline",
        moment: "filling",
        fields: ["client", "service", "date", ...OF_THE_SALON],
        body: "Oi, {client}! Tudo bem? Já faz um tempinho desde a última vez. Vamos marcar o seu próximo horário? 😊\nSe preferir, escolha pelo link: {link}",
        offer: ({ client, served, clock }) =>
            !client.next && served?.dueBackAt <= toIso(clock.now) && callBackDraft(served),
        due: {
            callBacks: ({ lapsed, called }) => [
                ...lapsed.map(callBackDraft),
                ...called.map(callBackDraft).filter(settlingStamp),
            ],
        },
        why: ({ visits: [visit] }, { now }) =>
            `Veio há ${countOf(Math.round((now - toMs(visit.start)) / DAY), "dia")} · ${serviceWords(visit)}`,
    },
    own: {
        label: "Mensagem",
        icon: "chatbubble-ellipses-outline",
        moment: "own",
        fields: [...ABOUT_A_VISIT, "next", "invite", "answer"],
        due: {
            lists: ({ lists }) =>
                lists.flatMap((list) => list.entries.map((entry) => listDraft(list, entry))),
        },
        why: numberWords,
    },
    chat: { label: "Só abrir a conversa", icon: "logo-whatsapp", fields: [] },
};

/** A newer release may log kinds that this one doesn't know. */
export const kindOf = ({ kind }) => MESSAGE_KINDS[Object.hasOwn(MESSAGE_KINDS, kind) ? kind : "own"];

/** Of a template, a draft or a row of the log. */
export const labelOf = (message) => message.name ?? kindOf(message).label;
