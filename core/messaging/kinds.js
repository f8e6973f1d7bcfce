const OF_A_VISIT = ["client", "date", "time", "service", "price", "business"];

export const MESSAGE_KINDS = {
    reminder: {
        label: "Lembrete",
        placeholders: OF_A_VISIT,
        body: "Oi, {client}! Tudo bem? Passando para lembrar do seu horário: {date}, às {time} ({service}).\nPosso confirmar? Se precisar remarcar, é só me avisar 😊",
    },
    thanks: {
        label: "Agradecimento",
        placeholders: OF_A_VISIT,
        body: "Oi, {client}! Adorei te atender 💛 Agradeço a confiança! Quando quiser marcar o próximo horário, é só me chamar.",
    },
    birthday: {
        label: "Aniversário",
        placeholders: ["client", "business"],
        body: "Feliz aniversário, {client}! 🎉 Muita saúde, alegria e um ano lindo para você!\nCom carinho, {business}",
    },
    pix: {
        label: "Cobrança Pix",
        placeholders: [...OF_A_VISIT, "pixcode", "pixlink"],
        body: "Oi, {client}! Tudo bem? Ficou {price} ({service} – {date}). Se já pagou, pode desconsiderar 😊\nSegue o Pix:\n{pixlink}\n{pixcode}",
    },
    booking_accept: {
        label: "Confirmação",
        placeholders: OF_A_VISIT,
        body: "Oi, {client}! Seu horário está confirmado: {date}, às {time} ({service}).\nQualquer imprevisto, é só me avisar. Até lá! 😊",
    },
    booking_reject: {
        label: "Recusa",
        placeholders: [...OF_A_VISIT, "reason"],
        body: "Oi, {client}! Poxa, não vou conseguir te atender {date}, às {time}.\n{reason}\nVamos tentar outro horário? Me conta quando fica bom para você 💛",
    },
};

/** The five entries that she edits; the booking reply holds two bodies. */
export const TEMPLATE_ENTRIES = [
    ...["reminder", "thanks", "birthday", "pix"].map((kind) => ({
        title: MESSAGE_KINDS[kind].label,
        kinds: [kind],
    })),
    { title: "Resposta a pedido", kinds: ["booking_accept", "booking_reject"] },
];

/** A newer release may log kinds that this one doesn't know. */
export const labelOf = ({ kind }) =>
    Object.hasOwn(MESSAGE_KINDS, kind) ? MESSAGE_KINDS[kind].label : "Mensagem";
