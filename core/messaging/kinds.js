// Every kind of message, each described once.
// - `label`, `icon`, `moment`: its name, and the group under which Modelos lists it.
// - `fields`, `needs`, `body`: what its template may and must use, and its default words. With `isStored`, the first
//   run saves those.
// - `offer(situation)`: its draft for "Mensagem", where it fits; `isLikely(situation)` puts it first while unsent.
// - `due`: by section of Para enviar, its drafts for `(book, clock)`. `why(draft, clock)` is the row's second line.
// - `example(situation)`: what its preview needs beyond a client and a visit.
import { answerOf } from "../answers.js";
import { birthdayIn, wishDates } from "../birthday.js";
import { addDays, partsOf } from "../calendar.js";
import { hoursWords, nearDateWords } from "../dateWords.js";
import { groupsOf } from "../lists.js";
import { formatMoney } from "../money.js";
import { balanceOf, isOwing, totalBalance } from "../payments.js";
import { countOf, joinList } from "../text.js";
import { addMinutes, dateIn, DAY, instantAt, spanOfDays, toMs } from "../time.js";
import { isUpcoming, nextStartOf, serviceWords } from "../visits.js";
import { chargeDraft, chargesFor } from "./charges.js";
import {
    birthdayDraft,
    callBackDraft,
    clientDayOf,
    confirmationDraft,
    dayReminderDraft,
    ofKind,
    REMINDER_DAYS,
    reminderDraft,
    thanksDraft,
} from "./drafts.js";
import { freeTimesDraft } from "./freeTimes.js";
import { stillTrue } from "./heard.js";
import { cancellationDraft, followUpDraft } from "./notices.js";
import { settlingStamp } from "./stamps.js";

const OF_A_VISIT = ["when", "date", "time", "service", "price"];
const OF_THE_SALON = ["salutation", "business", "address", "link"];
const ABOUT_A_VISIT = ["client", ...OF_A_VISIT, ...OF_THE_SALON];
const OF_A_CHARGE = [
    "client",
    ...OF_A_VISIT,
    "pixlink",
    "pixcode",
    "pixkey",
    "total",
    "salutation",
    "business",
];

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
    const days = joinList(visits.map(({ start }) => nearDateWords(dateIn(zone, start), today)));
    return `${days}, às ${hoursWords(zone, visits)}`;
}

const leading = (words) => (draft, clock) => `${words} ${timesWords(draft, clock)}`;
const perClientDay = (visits, zone) => groupsOf(visits, (visit) => clientDayOf(visit, zone));
const noticesOf =
    (kind) =>
    ({ notices }) =>
        notices.filter(ofKind(kind));
const repliesOf =
    (kind) =>
    ({ replies }) =>
        replies.filter(ofKind(kind));

const followUpOf =
    (kind) =>
    ({ visit, clock }) => {
        const draft = visit && followUpDraft(visit, clock.now);
        return draft?.kind === kind && draft;
    };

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
            visit?.status === "scheduled" && dayReminderDraft(visit, sameDay, clock),
        isLikely: ({ visit, clock }) =>
            isUpcoming(visit, clock.now) && toMs(visit.start) - clock.now < REMINDER_DAYS * DAY,
        due: {
            reminders: ({ visits }, clock) =>
                perClientDay(
                    visits.filter((visit) => isUpcoming(visit, clock.now) && answerOf(visit) !== false),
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
        fields: [...ABOUT_A_VISIT, "next"],
        body: "Oi, {client}! Adorei te atender 💛 Agradeço a confiança! Quando quiser marcar o próximo horário, é só me chamar.",
        offer: ({ served }) => served && thanksDraft([served]),
        isLikely: ({ served, clock }) =>
            served.status === "completed" && clock.now - toMs(served.start) < 2 * DAY,
        due: {
            thanks({ visits }, { zone, today }) {
                const { from, to } = spanOfDays(zone, addDays(today, -1), today);
                const done = visits.filter(
                    ({ status, start }) => status === "completed" && start >= from && start < to,
                );
                return perClientDay(done, zone).map(thanksDraft);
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
        body: "Feliz aniversário, {client}! 🎉 Muita saúde, alegria e um ano lindo para você!\nCom carinho, {business}",
        offer: ({ client, clock }) => birthdayDraft(client, clock.today, clock.zone),
        isLikely: ({ client, clock }) =>
            wishDates(clock.today).some((date) => birthdayIn(partsOf(date).year, client) === date),
        due: {
            birthdays: ({ celebrating }, { zone }) =>
                celebrating.map((client) => birthdayDraft(client, client.birthdayOn, zone)),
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
        body: "Oi, {client}! Tudo bem? Ficou {price} ({service} – {date}). Se já pagou, pode desconsiderar 😊\nSegue o Pix:\n{pixlink}\n{pixcode}",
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
        offer: ({ visit }) => visit?.status === "scheduled" && confirmationDraft(visit),
        isLikely: ({ visit, clock }) => isUpcoming(visit, clock.now) && stillTrue(visit).length === 0,
        due: { notices: noticesOf("booking_accept"), replies: repliesOf("booking_accept") },
        why: leading("Marcado:"),
    },
    booking_reject: {
        label: "Recusa",
        icon: "close-circle-outline",
        moment: "request",
        isStored: true,
        fields: [...ABOUT_A_VISIT, "reason"],
        body: "Oi, {client}! Poxa, não vou conseguir te atender {date}, às {time}.\n{reason}\nVamos tentar outro horário? Me conta quando fica bom para você 💛",
        due: { replies: repliesOf("booking_reject") },
        why: leading("Recusado:"),
        example: () => ({ reason: "Esse horário acabou de ser ocupado." }),
    },
    reschedule: {
        label: "Remarcação",
        icon: "swap-horizontal",
        moment: "change",
        fields: [...ABOUT_A_VISIT, "before", "answer"],
        body: "Oi, {client}! Seu horário mudou: era {before}, e agora é {when}, às {time} ({service}).\nSe não der para você, é só me avisar 😊",
        offer: followUpOf("reschedule"),
        isLikely: () => true,
        due: { notices: noticesOf("reschedule") },
        why: leading("Mudou para"),
        example: ({ visit }) => ({ before: addMinutes(visit.start, -120) }),
    },
    cancellation: {
        label: "Cancelamento",
        icon: "calendar-clear-outline",
        moment: "change",
        fields: [...ABOUT_A_VISIT, "reason"],
        body: "Oi, {client}! Precisei cancelar o seu horário de {when}, às {time}. Me desculpa!\n{reason}\nVamos remarcar? Me conta quando fica bom para você 💛",
        offer: ({ cancelled, clock }) => cancelled && cancellationDraft([cancelled], clock.now),
        isLikely: ({ cancelled, clock }) => Boolean(followUpDraft(cancelled, clock.now)),
        due: { notices: noticesOf("cancellation") },
        why: leading("Cancelado:"),
        example: () => ({ reason: "Tive um imprevisto." }),
    },
    missed: {
        label: "Falta",
        icon: "help-circle-outline",
        moment: "change",
        fields: ABOUT_A_VISIT,
        body: "Oi, {client}! Senti sua falta no horário de {when}, às {time}. Está tudo bem?\nQuando quiser remarcar, é só me chamar 💛",
        offer: followUpOf("missed"),
        isLikely: () => true,
    },
    deposit: {
        label: "Sinal",
        icon: "wallet-outline",
        moment: "filling",
        fields: [...OF_A_CHARGE, "remaining"],
        needs: A_WAY_TO_PAY,
        body: "Oi, {client}! O sinal do seu horário de {when}, às {time}, fica em {price}. O total é {total}, e depois deste Pix ficam faltando {remaining}.\nSegue o Pix:\n{pixlink}\n{pixcode}",
        why: (draft) => `Sinal de ${chargeWords(draft)}`,
        example: halfThePrice,
    },
    part: {
        label: "Cobrança de uma parte",
        icon: "cash-outline",
        moment: "daily",
        fields: [...OF_A_CHARGE, "remaining"],
        needs: A_WAY_TO_PAY,
        body: "Oi, {client}! Tudo bem? Esta parte fica em {price} ({service} – {date}), e depois dela ficam faltando {remaining}.\nSegue o Pix:\n{pixlink}\n{pixcode}",
        why: chargeWords,
        example: halfThePrice,
    },
    fee: {
        label: "Taxa de falta",
        icon: "cash-outline",
        moment: "change",
        fields: OF_A_CHARGE,
        needs: A_WAY_TO_PAY,
        body: "Oi, {client}! Tudo bem? Como o horário de {date}, às {time}, ficou reservado para você, há uma taxa de {price}.\nSegue o Pix:\n{pixlink}\n{pixcode}",
        why: ({ amountCents }) => `Taxa de ${formatMoney(amountCents)}`,
        example: halfThePrice,
    },
    free_times: {
        label: "Horários livres",
        icon: "time-outline",
        moment: "filling",
        fields: ["client", "times", ...OF_THE_SALON],
        needs: { oneOf: ["times"], problem: "Esta mensagem precisa do campo {horários}." },
        body: "Oi, {client}! Tenho estes horários livres:\n{times}\nQual fica melhor para você? 😊",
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
        body: "Oi, {client}! Tudo bem? Já faz um tempinho desde a última vez. Vamos marcar o seu próximo horário? 💛\nSe preferir, escolha pelo link: {link}",
        offer: ({ client, served, clock }) =>
            served && !nextStartOf(client, clock.now) && callBackDraft(served),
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
        fields: [...ABOUT_A_VISIT, "next", "pixkey", "answer"],
    },
    chat: { label: "Só abrir a conversa", icon: "logo-whatsapp", fields: [] },
};

/** A newer release may log kinds that this one doesn't know. */
export const kindOf = ({ kind }) => MESSAGE_KINDS[Object.hasOwn(MESSAGE_KINDS, kind) ? kind : "own"];

/** Of a template, a draft or a row of the log. */
export const labelOf = (message) => message.name ?? kindOf(message).label;
